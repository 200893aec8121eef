import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';

// Served by the backend as published, because Metro cannot bundle the library's worker.
const PDFJS_URL = '/packages/pdfjs-dist';

async function loadPdf(url) {
  const pdfjs = await import(/* @metro-ignore */ `${PDFJS_URL}/legacy/build/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/legacy/build/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    url,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  }).promise;
}

async function appendPage(container, page) {
  const pixelWidth = document.body.clientWidth * Math.max(window.devicePixelRatio, 2);
  const viewport = page.getViewport({scale: pixelWidth / page.getViewport({scale: 1}).width});
  const canvas = document.createElement('canvas');
  Object.assign(canvas, {
    width: viewport.width,
    height: viewport.height,
    role: 'img',
    ariaLabel: `Page ${page.pageNumber}`,
  });
  container.append(canvas);
  await page.render({canvas, viewport}).promise;
}

/** Maps the scroll position onto the pages, so that the end of the range is the last page. */
function getCurrentPageNumber({scrollTop, scrollHeight, clientHeight, childElementCount}) {
  return 1 + Math.round((scrollTop / (scrollHeight - clientHeight)) * (childElementCount - 1));
}

export function Pdf({uri, style, onLoad, onPageChange, onError}) {
  const containerRef = useRef(null);
  const reportLoad = useEffectEvent(pageCount => onLoad?.(pageCount));
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    const container = containerRef.current;
    async function showPages() {
      const pdf = await loadPdf(uri);
      reportLoad(pdf.numPages);
      for (let pageNumber = 1; pageNumber <= pdf.numPages && container.isConnected; pageNumber++) {
        await appendPage(container, await pdf.getPage(pageNumber));
      }
      await pdf.destroy();
    }
    showPages().catch(reportError);
  }, [uri]);

  return (
    <View style={style}>
      <div
        key={uri}
        ref={containerRef}
        className="media pdf"
        onScroll={event => onPageChange?.(getCurrentPageNumber(event.currentTarget))}
      />
    </View>
  );
}
