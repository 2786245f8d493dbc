import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';
import { waitForLayout } from './waitForLayout';

interface Hook {
  memoizedState?: { fontScale?: number } | null;
  queue?: { dispatch: (state: unknown) => void } | null;
  next?: Hook | null;
}

/** React's record of a mounted component. It holds the props that react-native-web omits from the DOM. */
interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
  memoizedState: Hook | null;
}

/** Runs in the page. Sets the `fontScale` that each mounted `useWindowDimensions` returns. */
function setWindowFontScale(fontScale: number) {
  const fibers = new Set<Fiber>();
  for (const element of document.querySelectorAll('div')) {
    let fiber: Fiber | null = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    for (; fiber && !fibers.has(fiber); fiber = fiber.return) fibers.add(fiber);
  }
  for (const fiber of fibers) {
    for (let hook: Hook | null | undefined = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.memoizedState?.fontScale) hook.queue?.dispatch({ ...hook.memoizedState, fontScale });
    }
  }
}

/** Runs in the page. Sizes are applied as animations, which override styles without changing them. */
function scaleTextElements(fontScale: number) {
  const animationId = 'fontScale';
  for (const animation of document.getAnimations()) {
    if (animation.id === animationId) animation.cancel();
  }
  if (fontScale === 1) return;

  function getTextProps(element: Element): TextProps {
    const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    let props: TextProps = {};
    let fiber = hostFiber?.return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      props = { ...fiber.memoizedProps, ...props };
    }
    return props;
  }

  const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea');
  const texts = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const props = getTextProps(element);
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(fontScale, maxScale ?? fontScale);
    const applyScale = (factor: number) =>
      element.animate(
        {
          fontSize: `${parseFloat(fontSize) * factor}px`,
          lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`,
        },
        { id: animationId, fill: 'forwards' },
      );
    return { element, props, scale, applyScale };
  });

  for (const { scale, applyScale } of texts) applyScale(scale);
  for (const { element, props, scale, applyScale } of texts) {
    if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      applyScale((scale * (element.clientWidth - 1)) / element.scrollWidth);
    }
  }
}

/** Emulates the phone's text size setting, which react-native-web ignores. A `fontScale` of 1 restores the page. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate(setWindowFontScale, fontScale);
  await waitForLayout(page);
  await page.evaluate(scaleTextElements, fontScale);
  await waitForLayout(page);
}
