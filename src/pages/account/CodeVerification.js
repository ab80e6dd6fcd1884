import { useState } from 'react';

import { CodeStep } from './CodeStep.js';
import { IdentifierStep } from './IdentifierStep.js';

/** Proves that the user controls an identifier, then calls `onSubmit({ identifier, code })`. */
export const CodeVerification = ({ onSubmit, isFinishing, ...identifierStepProps }) => {
  const [identifier, setIdentifier] = useState(null);
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showCodeStep = sentIdentifier => {
    setIdentifier(sentIdentifier);
    setIsCodeSent(true);
  };

  return isCodeSent ? (
    <CodeStep
      identifier={identifier}
      isFinishing={isFinishing}
      onSubmit={code => onSubmit({ identifier, code })}
      onBack={() => setIsCodeSent(false)}
    />
  ) : (
    <IdentifierStep
      initialIdentifier={identifier}
      onCodeSent={showCodeStep}
      {...identifierStepProps}
    />
  );
};
