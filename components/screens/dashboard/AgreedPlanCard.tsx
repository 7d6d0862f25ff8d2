import { StyleSheet, View } from 'react-native';
import { agreePlan, clearAgreedPlan } from '@/core/edits/agreed-plan';
import type { AgreedPlan } from '@/core/plan/plan';
import { hasSlipped, type FinishSlip } from '@/core/queries/agreed';
import { dayOf, type Wall } from '@/core/time/wall';
import { wallAt } from '@/core/time/zone';
import { useFormats, useMessages } from '@/i18n';
import { dashboardMessages } from '@/i18n/messages/dashboard';
import { haptics } from '@/platform/haptics';
import { thisDevice } from '@/store/device';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Layout';
import { anchorOf, Menu, MenuItem } from '@/ui/Menu';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, useTheme } from '@/ui/theme';
import { usePlan, usePresent, useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { useOpenTasks } from './useOpenTasks';

function useAgreeing() {
  const t = useMessages(dashboardMessages);
  const project = useProject();
  const apply = useApply();
  return {
    agree() {
      haptics.complete();
      apply(agreePlan(project.plan, thisDevice), t.planAgreed);
    },
    clear: () => apply(clearAgreedPlan(project.plan), t.agreedPlanCleared),
  };
}

/** For a project without an agreed plan. */
export function AgreeInvitation() {
  const t = useMessages(dashboardMessages);
  const { agree } = useAgreeing();
  return (
    <Card style={styles.invitation}>
      <Text variant="secondary" tone="accent" style={styles.hint}>
        {t.agreeHint}
      </Text>
      <Button icon="handshake" label={t.agree} onPress={agree} />
    </Card>
  );
}

/** "Finish 30 Apr, agreed 22 Apr, 6 working days late", and the way to what slipped. */
export function AgreedPlanCard({
  agreedPlan,
  slip,
  overdue,
}: {
  agreedPlan: AgreedPlan;
  slip: FinishSlip;
  overdue: number;
}) {
  const t = useMessages(dashboardMessages);
  const formats = useFormats();
  const { danger } = useTheme();
  const plan = usePlan();
  const present = usePresent();
  const openTasks = useOpenTasks();
  const { agree, clear } = useAgreeing();
  const { calendar, tasks } = plan;
  const isLate = slip.minutes > 0;
  const slipped = tasks.filter((task) => hasSlipped(plan, task)).length;
  const endDate = (end: Wall) => formats.date(dayOf(end - 1));
  const withoutLoss = dayOf(slip.finish - 1) > dayOf(slip.agreed - 1) ? t.noWorkingTimeLost : t.onTime;
  const agreedOn = formats.date(dayOf(wallAt(calendar.zone, Date.parse(agreedPlan.agreedAt))));
  return (
    <Card style={isLate && { borderColor: danger[6] }}>
      <View testID="agreed-finish">
        <Text variant="page" style={styles.finish}>
          {t.finishOn(endDate(slip.finish))}
        </Text>
        <Text variant="medium" tone={isLate ? 'danger' : 'accent'}>
          {t.agreedFor(endDate(slip.agreed), slip.minutes ? formats.lateness(slip.minutes, calendar) : withoutLoss)}
        </Text>
      </View>
      <IconButton
        icon="moreHoriz"
        style={styles.menu}
        label={t.agreedPlan}
        onPress={(event) =>
          present(
            <Menu anchor={anchorOf(event)} label={t.agreedPlan} width={290}>
              <MenuItem icon="handshake" label={t.replaceAgreed} onPress={agree} />
              <MenuItem icon="trash" danger label={t.clearAgreed} onPress={clear} />
            </Menu>,
          )
        }
      />
      {overdue > 0 && (
        <Text variant="secondary" tone="danger">
          {t.overdueMayDelay(overdue)}
        </Text>
      )}
      {slipped > 0 ? (
        <View style={styles.slipped}>
          <Button
            trailing="chevronRight"
            label={t.slippedSince(slipped, agreedOn)}
            onPress={() => openTasks({ slipped: true })}
          />
        </View>
      ) : (
        <Text variant="secondary" tone="accent">
          {t.nothingSlipped(agreedOn)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  invitation: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 10 },
  hint: { flexGrow: 1, flexBasis: 120 },
  finish: { marginRight: TOUCH_TARGET },
  menu: { position: 'absolute', top: 10, right: 10 },
  slipped: { flexDirection: 'row' },
});
