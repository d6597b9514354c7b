import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { SPACING } from '~/common/constants/sizes';
import { formatDay } from '~/common/format/dates';
import { groupBy } from '~/common/groupBy';
import type { History } from '~/features/History/History';
import type { ReadingsPage } from '~/features/History/historyApi';
import { getLimitSpans } from '~/features/History/limits';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useToday } from '~/ui/hooks/useToday';
import { Card } from '~/ui/presentation/Card';
import { Divider } from '~/ui/presentation/Divider';
import { IconButton } from '~/ui/presentation/IconButton';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

import { ReadingRow, readingStyles } from './ReadingRow';
import { useReadingColumns } from './useReadingColumns';

interface ReadingsTableProps {
  readings: ReadingsPage;
  /** Supplies the limits in force at each reading's time. */
  history: History | null;
  isChangingPage: boolean;
  onChangePage: (page: number) => void;
}

export const ReadingsTable = memo(function ReadingsTable({
  readings: { items, page, pageSize, totalCount },
  history,
  isChangingPage,
  onChangePage,
}: ReadingsTableProps): ReactElement {
  const { t } = useTranslation(['sensor', 'common']);
  const language = useLanguage();
  const today = useToday();
  const { columns, isStacked } = useReadingColumns();
  const limitSpans = {
    temperature: history ? getLimitSpans(history, 'temperature') : [],
    humidity: history ? getLimitSpans(history, 'humidity') : [],
  };
  const readingsByDay = groupBy(items, ({ at }) => formatDay(language, at, today));
  const precedingCount = (page - 1) * pageSize;
  const columnTitles = [
    ['temperature', t('readings.temperature')],
    ['humidity', t('common:metric.humidity')],
    ['battery', t('common:metric.battery')],
  ] as const;

  return (
    <Card isList>
      {[...readingsByDay].map(([day, dayReadings], dayIndex) => (
        <Fragment key={day}>
          <Row wrap justify="space-between" style={readingStyles.row}>
            <Text
              variant="caption"
              weight="bold"
              color="textSecondary"
              style={dayIndex === 0 && !isStacked && columns.time}
            >
              {day}
            </Text>
            {dayIndex === 0 &&
              !isStacked &&
              columnTitles.map(([column, title]) => (
                <Text
                  key={column}
                  variant="caption"
                  color="textSecondary"
                  align="end"
                  numberOfLines={1}
                  style={columns[column]}
                >
                  {title}
                </Text>
              ))}
          </Row>
          <Divider />
          {dayReadings.map(reading => (
            <Fragment key={reading.at}>
              <ReadingRow reading={reading} limitSpans={limitSpans} />
              <Divider />
            </Fragment>
          ))}
        </Fragment>
      ))}
      <Row justify="space-between" style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          isDirectional
          label={t('readings.newer')}
          isDisabled={page === 1}
          onPress={() => onChangePage(page - 1)}
        />
        {isChangingPage ? (
          <ActivityIndicator color={COLORS.accent} />
        ) : (
          <Text
            variant="caption"
            color="textSecondary"
            aria-live="polite"
            style={readingStyles.value}
          >
            {t('readings.position', {
              first: precedingCount + 1,
              last: precedingCount + items.length,
              total: totalCount,
            })}
          </Text>
        )}
        <IconButton
          icon={ChevronRight}
          isDirectional
          label={t('readings.older')}
          isDisabled={page * pageSize >= totalCount}
          onPress={() => onChangePage(page + 1)}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  pager: { marginHorizontal: -SPACING.md, paddingVertical: SPACING.xs },
});
