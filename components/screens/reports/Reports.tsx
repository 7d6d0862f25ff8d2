import { ScrollView, StyleSheet } from 'react-native';
import { withTemplate, type ReportConfig } from '@/core/reports/config';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { reportMessages } from '@/i18n/messages/reports';
import { useAlert } from '@/platform/announce';
import { Button } from '@/ui/Button';
import { Fill, Page, Row, Divider, Section } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { usePref, usePresent, useProject } from '@/components/shared/state/project';
import { IncludeOptions } from './IncludeOptions';
import { ReportPreview } from './ReportPreview';
import { TemplateList } from './TemplateList';
import { useReportScope } from './useReport';

const WIDTH = 600;

export function Reports() {
  const t = useMessages(reportMessages);
  const fields = useMessages(fieldMessages);
  const project = useProject();
  const present = usePresent();
  const config = usePref('report');
  const count = useReportScope(config).tasks.length;
  const countText = count ? fields.tasks(count) : t.nothing;
  useAlert(countText);
  const change = (patch: Partial<ReportConfig>) => project.setPrefs({ report: { ...config, ...patch } });
  return (
    <Fill>
      <ScrollView>
        <Page $width={WIDTH} style={styles.page}>
          <Section title={t.template}>
            <TemplateList value={config.template} onChange={(template) => change(withTemplate(config, template))} />
          </Section>
          <Section title={t.include}>
            <IncludeOptions config={config} onChange={change} />
          </Section>
        </Page>
      </ScrollView>
      <Divider />
      <Row style={styles.footer}>
        <Text variant="medium" tone="accent" aria-live="polite" style={styles.count}>
          {countText}
        </Text>
        <Button
          large
          variant="solid"
          icon="pageview"
          label={t.preview}
          onPress={() => present(<ReportPreview config={config} />)}
        />
      </Row>
    </Fill>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: 10 },
  footer: { width: '100%', maxWidth: WIDTH, alignSelf: 'center', paddingHorizontal: 15, paddingVertical: 8 },
  count: { flex: 1 },
});
