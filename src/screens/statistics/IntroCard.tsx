import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/components/charts/Sparkline';
import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { ListGroup } from '@/components/core/ListGroup';
import { ToggleRow } from '@/components/core/ToggleRow';
import { useLocalizer } from '@/data/runtime';
import { useStatisticsActions } from '@/data/statistics';
import { useErrorToast } from '@/screens/shared/userActions';
import { type ColorName, SPACING } from '@/theme/tokens';

const CHART_HEIGHT = 44;
const PUSHED_HEART_RATES = [72, 68, 64, 64, 64, 64, 64, 64, 64, 64, 64, 64, 64, 76];
const RECORDED_HEART_RATES = [72, 68, 64, 56, 52, 58, 51, 49, 57, 53, 61, 56, 64, 76];

interface ExampleGraphProps {
  label: string;
  color: ColorName;
  values: number[];
}

function ExampleGraph({ label, color, values }: ExampleGraphProps): ReactElement {
  return (
    <Card variant="inset" style={styles.graph}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <Sparkline variant="line" color={color} values={values} height={CHART_HEIGHT} />
    </Card>
  );
}

function EnabledRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { translate } = useLocalizer();
  const { setEnabled } = useStatisticsActions();
  const showErrorOnFailure = useErrorToast();
  const title = translate('statistics.automatic.title');
  return (
    <ToggleRow
      title={title}
      subtitle={translate('statistics.automatic.description')}
      isOn={isEnabled}
      onChange={(isOn) => showErrorOnFailure(setEnabled(isOn))}
    />
  );
}

interface IntroCardProps {
  hasToggle: boolean;
  isEnabled: boolean;
}

/** Shows one night's heart rate as the hub draws it without and with statistics. */
export function IntroCard({ hasToggle, isEnabled }: IntroCardProps): ReactElement {
  const { translate } = useLocalizer();
  return (
    <ListGroup>
      {hasToggle && <EnabledRow isEnabled={isEnabled} />}
      <View style={styles.explanation}>
        <View aria-hidden style={styles.graphs}>
          <ExampleGraph
            label={translate('statistics.intro.before')}
            color="neutral"
            values={PUSHED_HEART_RATES}
          />
          <ExampleGraph
            label={translate('statistics.intro.after')}
            color="heart"
            values={RECORDED_HEART_RATES}
          />
        </View>
        <AppText variant="bodySmall" color="textSecondary">
          {translate('statistics.intro.description')}
        </AppText>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: SPACING.medium, padding: SPACING.cardPadding },
  graphs: { flexDirection: 'row', gap: SPACING.small },
  graph: { flex: 1, justifyContent: 'space-between', gap: SPACING.small },
});
