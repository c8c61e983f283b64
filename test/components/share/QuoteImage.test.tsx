import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { Provider } from 'react-redux';
import { QuoteImage } from '../../../src/components/share/QuoteImage';
import { BUILT_IN_BUNDLE } from '../../../dev/node/dataFiles';
import { BACKGROUNDS } from '../../../src/share/backgrounds';
import { TEXT_AREA } from '../../../src/share/imageLayout';
import { createShareContent } from '../../../src/share/shareContent';
import { startTestApp } from '../../support/testApp';

async function renderImage(onReady?) {
  const { runtime } = await startTestApp();
  render(
    <Provider store={runtime.store}>
      <QuoteImage
        content={createShareContent(
          BUILT_IN_BUNDLE.texts[0],
          'de',
          BUILT_IN_BUNDLE,
        )}
        background={BACKGROUNDS[0]}
        textSize="large"
        showsSource
        onReady={onReady}
      />
    </Provider>,
  );
}

function reportBlockHeight(pixels) {
  fireEvent(screen.getByTestId('quote-block'), 'layout', {
    nativeEvent: { layout: { height: pixels / PixelRatio.get() } },
  });
}

test('C31: the view covers 1080×1920 physical pixels', async () => {
  await renderImage();
  expect(screen.root).toHaveStyle({
    width: 1080 / PixelRatio.get(),
    height: 1920 / PixelRatio.get(),
  });
});

test.each([
  { heightRatio: 0.5, scale: 1 },
  { heightRatio: 1.25, scale: 0.8 },
])(
  'C32: a block measured at $heightRatio of the text area is scaled by $scale',
  async ({ heightRatio, scale }) => {
    await renderImage();
    reportBlockHeight(TEXT_AREA.height * heightRatio);
    expect(screen.getByTestId('quote-block')).toHaveStyle({
      transform: [{ scale }],
    });
  },
);

test('the image is ready only after its text was measured', async () => {
  const onReady = jest.fn();
  await renderImage(onReady);
  expect(onReady).not.toHaveBeenCalled();
  reportBlockHeight(500);
  expect(onReady).toHaveBeenCalledTimes(1);
});
