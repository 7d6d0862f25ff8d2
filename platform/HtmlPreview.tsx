import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export interface HtmlPreviewProps {
  html: string;
  label: string;
  /** The document's width in CSS pixels. It is shrunk to fit, unless `actualSize` is on. */
  width: number;
  actualSize: boolean;
  onLoad(): void;
}

/** Whether fingers zoom the preview, which then needs no button for that and ignores `actualSize`. */
export const PINCH_ZOOMS: boolean = true;

export function HtmlPreview({ html, label, onLoad }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      aria-label={label}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      onLoadEnd={onLoad}
    />
  );
}
