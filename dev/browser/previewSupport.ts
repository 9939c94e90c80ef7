import { typeScale } from '@/constants/typography';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { savePreviewOptionsFromUrl } from './previewOptions';

/** The Detail title's minimum. A lower one would fit a title that a phone truncates. */
const MIN_FONT_SIZE = 11;
const DRAG_DISTANCE = 10;

// The app's fields draw their own focus border, and a phone has no permanent scroll bars.
const PREVIEW_CSS = 'input, textarea { outline: none; min-width: 0 } * { scrollbar-width: none }';

/** Makes up for what a browser lacks, so that the app's code needs no workaround. */
export function setUpBrowserPreview(): void {
  savePreviewOptionsFromUrl();
  maybeCompleteAuthSession();
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }),
  );
  emulateFontFitting();
  suppressClickAfterDrag();
}

/** react-native-web ignores adjustsFontSizeToFit. */
function emulateFontFitting() {
  function fitTexts() {
    for (const text of document.querySelectorAll<HTMLElement>('[data-testid="fitted-text"]')) {
      for (
        let fontSize: number = typeScale.fittedTitle.fontSize;
        fontSize >= MIN_FONT_SIZE;
        fontSize -= 0.5
      ) {
        text.style.fontSize = `${fontSize}px`;
        if (
          text.scrollWidth <= text.clientWidth &&
          text.scrollHeight <= text.clientHeight + fontSize / 2
        ) {
          break;
        }
      }
    }
  }

  new MutationObserver(fitTexts).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
  window.addEventListener('resize', fitTexts);
}

/** A browser ends a mouse drag with a click, which would open the row that was swiped. */
function suppressClickAfterDrag() {
  let pointerDownX = 0;
  window.addEventListener('pointerdown', (event) => (pointerDownX = event.clientX), true);
  window.addEventListener(
    'click',
    (event) => {
      if (event.detail > 0 && Math.abs(event.clientX - pointerDownX) > DRAG_DISTANCE) {
        event.stopPropagation();
      }
    },
    true,
  );
}
