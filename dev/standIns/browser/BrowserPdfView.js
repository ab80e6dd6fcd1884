import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';

const RENDER_SCALE = 2;

const renderPage = async page => {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
  await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
  return canvas;
};

const renderPages = async (uri, password) => {
  // Importing the worker module makes pdf.js parse on the main thread, with no second bundle.
  await import('pdfjs-dist/build/pdf.worker.mjs');
  const { getDocument } = await import('pdfjs-dist');
  const data = atob(uri.slice(uri.indexOf(',') + 1));
  const loadingTask = getDocument({ data, password, isEvalSupported: false });
  try {
    const pdf = await loadingTask.promise;
    const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
    return await Promise.all(pageNumbers.map(number => pdf.getPage(number).then(renderPage)));
  } finally {
    await loadingTask.destroy();
  }
};

/** Renders each page of the PDF in the data URI `uri` with pdf.js. */
export const BrowserPdfView = ({ uri, password, style, onLoad, onError }) => {
  const containerRef = useRef(null);

  const showPages = useEffectEvent(canvases => {
    containerRef.current.replaceChildren(...canvases);
    onLoad?.();
  });
  const reportFailure = useEffectEvent(({ name }) =>
    onError?.({ reason: name === 'PasswordException' ? 'password_required' : 'unreadable_pdf' })
  );

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri, password).then(
      canvases => isCurrent && showPages(canvases),
      error => isCurrent && reportFailure(error)
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, password]);

  return (
    <ScrollView style={style}>
      <div ref={containerRef} />
    </ScrollView>
  );
};
