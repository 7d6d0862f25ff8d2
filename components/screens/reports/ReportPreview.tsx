import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fileStem } from '@/core/files/file-name';
import type { ReportConfig } from '@/core/reports/config';
import { pageOf, paperFor, screenWidthOf } from '@/core/reports/paper';
import { buildReport, type Report } from '@/core/reports/report';
import { dayOf } from '@/core/time/wall';
import { wallAt } from '@/core/time/zone';
import { useFormats, useMessages } from '@/i18n';
import { reportMessages } from '@/i18n/messages/reports';
import { reportTexts } from '@/i18n/report-texts';
import { HtmlPreview, PINCH_ZOOMS } from '@/platform/HtmlPreview';
import { deviceRegion } from '@/platform/region';
import { IconButton } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useProject } from '@/components/shared/state/project';
import { ReportActions } from './ReportActions';

const MARGIN = 14;

/** The plan as it was when the sheet opened, so that what is sent is what was seen. It is made after the first draw. */
function useReport(config: ReportConfig): { report?: Report; name: string } | undefined {
  const project = useProject();
  const formats = useFormats();
  const [made, setMade] = useState<ReturnType<typeof useReport>>();
  useEffect(() => {
    const timer = setTimeout(() => {
      const { plan } = project;
      const today = dayOf(wallAt(plan.calendar.zone, Date.now()));
      const context = { paper: paperFor(deviceRegion()), today, texts: reportTexts(formats.locale), formats };
      setMade({ report: buildReport(plan, config, context), name: plan.project.name });
    });
    return () => clearTimeout(timer);
  }, [project, config, formats]);
  return made;
}

/** For `usePresent`. */
export function ReportPreview({ config }: { config: ReportConfig }) {
  const t = useMessages(reportMessages);
  const { accent } = useTheme();
  const screen = useWindowDimensions();
  const made = useReport(config);
  const [loaded, setLoaded] = useState(false);
  const [actualSize, setActualSize] = useState(false);
  const title = t.templates[config.template];
  if (made && !made.report) {
    return (
      <Sheet title={title} unscrolled>
        <Empty icon="description" title={t.nothing} hint={t.nothingHint} />
      </Sheet>
    );
  }

  const report = made?.report;
  const width = screenWidthOf(pageOf(paperFor(deviceRegion()), config.template));
  return (
    <Sheet
      title={title}
      unscrolled
      width={width + 2 * MARGIN}
      footer={<ReportActions printable={made && report && { ...report, fileStem: fileStem(made.name, title) }} />}
    >
      <View style={[styles.paper, { height: screen.height, borderColor: accent[6] }]}>
        {report && (
          <HtmlPreview
            html={report.html}
            label={t.preview}
            width={width}
            actualSize={actualSize}
            onLoad={() => setLoaded(true)}
          />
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
