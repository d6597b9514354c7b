import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '~/common/format/dates';
import { getRangePeriod, type ChartRange, type RangeKind } from '~/features/History/chartRange';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { Card } from '~/ui/presentation/Card';
import { ListRow } from '~/ui/presentation/ListRow';
import { SegmentedControl } from '~/ui/presentation/SegmentedControl';

import { CustomRangeSheet } from './CustomRangeSheet';

const RANGE_KINDS: RangeKind[] = ['day', 'week', 'month', 'custom'];

interface RangeSelectorProps {
  range: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangeSelector({ range, onChange }: RangeSelectorProps): ReactElement {
  const { t } = useTranslation(['sensor', 'common']);
  const language = useLanguage();
  const now = useServerNow();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <SegmentedControl
        label={t('range.label')}
        options={RANGE_KINDS.map(kind => ({ value: kind, label: t(`range.${kind}`) }))}
        value={range.kind}
        onChange={kind => (kind === 'custom' ? setIsEditing(true) : onChange({ kind }))}
      />
      {range.kind === 'custom' && (
        <Card isList>
          <ListRow
            icon={Calendar}
            title={t('common:format.range', {
              from: formatDateTime(language, range.period.from, now),
              to: formatDateTime(language, range.period.to, now),
            })}
            onPress={() => setIsEditing(true)}
          />
        </Card>
      )}
      {isEditing && (
        <CustomRangeSheet
          initialPeriod={getRangePeriod(range, now)}
          onClose={() => setIsEditing(false)}
          onApply={period => {
            setIsEditing(false);
            onChange({ kind: 'custom', period });
          }}
        />
      )}
    </>
  );
}
