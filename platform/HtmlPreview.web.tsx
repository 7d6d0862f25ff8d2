import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type * as Native from './HtmlPreview';

export const PINCH_ZOOMS: typeof Native.PINCH_ZOOMS = false;

export function HtmlPreview({ html, label, width, actualSize, onLoad }: Native.HtmlPreviewProps) {
  const [room, setRoom] = useState(width);
  const scale = actualSize ? 1 : Math.min(1, room / width);
  return (
    <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout.width)}>
      <div style={{ position: 'absolute', inset: 0, overflowX: 'auto', overflowY: 'hidden' }}>
        <div style={{ width: width * scale, height: '100%', margin: 'auto', overflow: 'clip' }}>
          <iframe
            title={label}
            srcDoc={html}
            onLoad={onLoad}
            style={{ display: 'block', border: 0, width, height: `${100 / scale}%`, scale, transformOrigin: '0 0' }}
          />
        </div>
      </div>
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
