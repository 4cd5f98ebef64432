import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useCareText } from '@/hooks/care/useCareText';
import { useTextStyle } from '@/hooks/layout/useTextStyle';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';
import { useFormats } from '@/hooks/useFormats';
import type { Weighing } from '@/lib/rules/log';
import { formatNumber } from '@/lib/rules/units';
import { plotWeights } from '@/lib/rules/weightChart';
import { useSettings } from '@/store/settings';

const DOT = 4;
const INSET = DOT + 2;
const HEIGHT_IN_LINES = 9;
/** Beyond this, dots merge into a thick line, so only the latest is marked. */
const MAX_DOTS = 40;

/** `weighings` is oldest first, and not empty. */
export function WeightChart({ weighings }: { weighings: Weighing[] }) {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const styles = useStyles();
  const { colors } = useTheme();
  const { units } = useSettings();
  const text = useCareText();
  const { lineHeight } = useTextStyle('caption');
  const [width, setWidth] = useState(0);

  const height = HEIGHT_IN_LINES * lineHeight;
  const toX = (share: number) => INSET + share * Math.max(0, width - 2 * INSET);
  const toY = (share: number) => lineHeight / 2 + (1 - share) * (height - lineHeight);
  const { ticks, points } = plotWeights(weighings, units);
  const ends = weighings.filter((_, index) => index === 0 || index === weighings.length - 1);
  const dates = [...new Set(ends.map(({ date }) => text.date(date)))];
  const summary = t('pets.chart.summary', {
    count: weighings.length,
    ends: ends.map((end) => `${text.weight(end.weightKg)}, ${text.date(end.date)}`).join(' – '),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.axis, { height }]}>
        {ticks.map(({ value }) => (
          <AppText key={value} variant="caption" color="quiet">
            {formatNumber(value, locale, 3)} {units}
          </AppText>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={height}>
          {ticks.map(({ y }) => (
            <Line key={y} x1={0} x2={width} y1={toY(y)} y2={toY(y)} stroke={colors.hairline} />
          ))}
          <Polyline
            points={points.map(({ x, y }) => `${toX(x)},${toY(y)}`).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {(points.length > MAX_DOTS ? points.slice(-1) : points).map(({ id, x, y }) => (
            <Circle
              key={id}
              testID="weight-point"
              cx={toX(x)}
              cy={toY(y)}
              r={DOT}
              fill={colors.accent}
            />
          ))}
        </Svg>
        <View style={[styles.dates, dates.length === 1 && styles.oneDate]}>
          {dates.map((date) => (
            <AppText key={date} variant="caption" color="quiet" style={styles.date}>
              {date}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  chart: { flexDirection: 'row', gap: space.sm },
  axis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plot: { flex: 1 },
  dates: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  oneDate: { justifyContent: 'center' },
  date: { flexShrink: 1 },
}));
