import { useState } from 'react';

/**
 * Lets an async handler wait for the user's answer in a sheet. `requestAnswer(question)` sets
 * `question` and resolves with the value that is passed to `submitAnswer`.
 */
export const usePrompt = () => {
  const [prompt, setPrompt] = useState(null);

  return {
    question: prompt?.question ?? null,
    requestAnswer: question =>
      new Promise(resolve => {
        setPrompt({ question, resolve });
      }),
    submitAnswer: answer => {
      setPrompt(null);
      prompt.resolve(answer);
    },
  };
};
