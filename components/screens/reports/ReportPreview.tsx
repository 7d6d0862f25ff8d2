import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fileStem } from '@/core/files/file-name';
import type { ReportConfig } from '@/core/reports/config';
import { MOST_PAGES } from '@/core/reports/length';
import { pageOf, paperFor, screenWidthOf } from '@/core/reports/paper';
import { useFormats, useMessages } from '@/i18n';
import { reportMessages } from '@/i18n/messages/reports';
import { HtmlPreview, PINCH_ZOOMS } from '@/platform/HtmlPreview';
import { deviceRegion } from '@/platform/region';
import { IconButton } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { ReportActions } from './ReportActions';
import { useReport } from './useReport';

const MARGIN = 14;

/** For `usePresent`. */
export function ReportPreview({ config }: { config: ReportConfig }) {
  const t = useMessages(reportMessages);
  const { accent } = useTheme();
  const screen = useWindowDimensions();
  const formats = useFormats();
  const [loaded, setLoaded] = useState<'opening' | 'whole'>();
  const { pages, name, opening, whole } = useReport(config, loaded !== undefined);
  const [actualSize, setActualSize] = useState(false);
  const title = t.templates[config.template];
  if (pages === 0 || pages > MOST_PAGES) {
    const hint = pages ? t.tooLongHint(formats.number(pages), formats.number(MOST_PAGES)) : t.nothingHint;
    return (
      <Sheet title={title} unscrolled>
        <Empty icon="description" title={pages ? t.tooLong : t.nothing} hint={hint} />
      </Sheet>
    );
  }

  const width = screenWidthOf(pageOf(paperFor(deviceRegion()), config.template));
  const size = { width, actualSize };
  return (
    <Sheet
      title={title}
      unscrolled
      width={width + 2 * MARGIN}
      footer={<ReportActions printable={whole && { ...whole, fileStem: fileStem(name, title) }} />}
    >
      <View style={[styles.paper, { height: screen.height, borderColor: accent[6] }]}>
        {whole && (
          <HtmlPreview
            html={whole.html}
            label={loaded === 'opening' ? t.preparing : t.preview}
            {...size}
            onLoad={() => setLoaded('whole')}
          />
        )}
        {opening && loaded !== 'whole' && (
          <View style={StyleSheet.absoluteFill}>
            <HtmlPreview html={opening.html} label={t.preview} {...size} onLoad={() => setLoaded('opening')} />
          </View>
        )}
        {!loaded && (
          <View style={[StyleSheet.absoluteFill, styles.waiting, { backgroundColor: accent[1] }]}>
            <ActivityIndicator size="large" color={accent[11]} aria-label={t.preparing} />
            <Text tone="accent">{t.preparing}</Text>
          </View>
        )}
        {loaded && !PINCH_ZOOMS && screen.width < 0.8 * width && (
          <IconButton
            variant="filled"
            icon={actualSize ? 'shrink' : 'magnify'}
            label={actualSize ? t.fitWidth : t.actualSize}
            onPress={() => setActualSize(!actualSize)}
            style={styles.zoom}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexShrink: 1,
    marginHorizontal: MARGIN,
    borderWidth: 1,
    borderRadius: 15,
    overflow: 'hidden',
    backgroundColor: '#fff',
  },
  waiting: { alignItems: 'center', justifyContent: 'center', gap: 10 },
  zoom: { position: 'absolute', right: 6, bottom: 6 },
});
