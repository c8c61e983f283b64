import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShareTarget } from '../../services/shareService';
import { useServices } from '../../state/hooks';
import { useToast } from '../ui/Toast';
import { CANVAS_SIZE } from './imageUnits';

const OFFSCREEN_LEFT = -5000;

interface ExportRequest {
  fileName: string;
  target: ShareTarget;
  /** Renders an image of CANVAS_SIZE that calls `onReady` when its layout is final. */
  renderImage: (onReady: () => void) => ReactElement;
}

interface ImageExport {
  /** Must be rendered by the caller: it holds the image during an export. */
  offscreenView: ReactElement | undefined;
  pendingTarget: ShareTarget | undefined;
  exportImage: (request: ExportRequest) => Promise<void>;
}

export function useImageExport(): ImageExport {
  const { t } = useTranslation();
  const { share } = useServices();
  const showToast = useToast();
  const viewRef = useRef<View>(null);
  const [pending, setPending] = useState<{
    image: ReactElement;
    target: ShareTarget;
  }>();

  async function exportImage({
    fileName,
    target,
    renderImage,
  }: ExportRequest): Promise<void> {
    if (pending) {
      return;
    }
    try {
      await new Promise<void>(resolve =>
        setPending({ image: renderImage(resolve), target }),
      );
      // Native views are mounted one frame after React commits them.
      await new Promise(resolve => requestAnimationFrame(resolve));
      if (viewRef.current) {
        await share.shareImage({ view: viewRef.current, fileName, target });
      }
    } catch {
      showToast(
        t(target === 'sheet' ? 'share.failed.image' : 'share.failed.app'),
      );
    } finally {
      setPending(undefined);
    }
  }

  const offscreenView = pending && (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      style={styles.offscreen}
    >
      {pending.image}
    </View>
  );
  return { offscreenView, pendingTarget: pending?.target, exportImage };
}

const styles = StyleSheet.create({
  offscreen: {
    ...CANVAS_SIZE,
    position: 'absolute',
    top: 0,
    left: OFFSCREEN_LEFT,
  },
});
