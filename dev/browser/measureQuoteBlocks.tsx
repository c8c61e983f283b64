import { View } from 'react-native';
import { Provider } from 'react-redux';
import { toImagePixels, toPoints } from '../../src/components/share/imageUnits';
import { QuoteBlock } from '../../src/components/share/QuoteBlock';
import type { Language } from '../../src/i18n/language';
import { selectBundle } from '../../src/library/selectors';
import type { Runtime } from '../../src/runtime';
import { BACKGROUNDS } from '../../src/share/backgrounds';
import { TEXT_AREA, type TextSize } from '../../src/share/imageLayout';
import { createShareContent } from '../../src/share/shareContent';
import { ARABIC_FONTS } from '../../src/theme/tokens';
import { renderInto } from './renderInto';

declare global {
  interface Window {
    /** Called by the browser test that checks that every text fits. */
    measureQuoteBlocks?: typeof measureQuoteBlocks;
  }
}

interface Variant {
  language: Language;
  textSize: TextSize;
  showsSource: boolean;
}

interface Measurement {
  id: string;
  width: number;
  height: number;
}

/** Lays out the block of every text and supplication, and returns its size in image pixels. */
export async function measureQuoteBlocks(
  { store }: Runtime,
  { language, ...options }: Variant,
): Promise<Measurement[]> {
  const bundle = selectBundle(store.getState());
  const quotes = [...bundle.texts, ...bundle.supplications];
  await Promise.all(
    Object.values(ARABIC_FONTS).map(family =>
      document.fonts.load(`1em ${family}`),
    ),
  );

  const container = document.body.appendChild(document.createElement('div'));
  const list = await new Promise<HTMLElement>(resolve =>
    renderInto(
      container,
      <Provider store={store}>
        <View
          ref={view => resolve(view as unknown as HTMLElement)}
          style={{ width: toPoints(TEXT_AREA.width) }}
        >
          {quotes.map((quote, index) => (
            <QuoteBlock
              key={index}
              content={createShareContent(quote, language, bundle)}
              background={BACKGROUNDS[0]}
              {...options}
            />
          ))}
        </View>
      </Provider>,
    ),
  );
  const measurements = Array.from(list.children, (block, index) => ({
    id: quotes[index].id,
    width: toImagePixels(block.scrollWidth),
    height: toImagePixels(block.clientHeight),
  }));
  container.remove();
  return measurements;
}
