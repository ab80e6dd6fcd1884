import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import { getDirectory, removePath, toFileUri, writeTemporaryFile } from './temporaryFiles.js';

/** Both native viewers report a locked file with this text and no code. */
const PASSWORD_MESSAGE = 'Password required or incorrect password';

const FIT_WIDTH = 0;

/**
 * Shows the PDF in the data URI `uri`. The native viewers read only files, and the library would
 * keep its own copy in the cache, so this component writes one and removes it on unmount.
 */
export const PhonePdfView = ({ uri, password, style, onLoad, onError }) => {
  const [file, setFile] = useState(null);
  const reportWriteFailure = useEffectEvent(() => onError?.({ reason: 'unreadable_pdf' }));

  useEffect(() => {
    const write = writeTemporaryFile('document.pdf', uri.slice(uri.indexOf(',') + 1));
    write.then(
      path => setFile({ uri, path }),
      () => reportWriteFailure()
    );
    return () => {
      write.then(path => removePath(getDirectory(path))).catch(() => {});
    };
  }, [uri]);

  if (file?.uri !== uri) return <View style={style} />;

  return (
    <Pdf
      key={password}
      source={{ uri: toFileUri(file.path) }}
      password={password ?? ''}
      maxScale={5}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      style={style}
      renderActivityIndicator={() => null}
      onLoadComplete={() => onLoad?.()}
      onError={({ message }) =>
        onError?.({
          reason: message.includes(PASSWORD_MESSAGE) ? 'password_required' : 'unreadable_pdf',
        })
      }
    />
  );
};
