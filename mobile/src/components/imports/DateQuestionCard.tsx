import { DATE_ORDER_LABELS, type DateOrder, type DateQuestion, formatDate } from '@gable/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../data/Card';
import { OptionRow } from '../dialogs/OptionRow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface DateQuestionCardProps {
  question: DateQuestion;
  order: DateOrder | undefined;
  onChange: (order: DateOrder) => void;
}

export function DateQuestionCard({
  question,
  order,
  onChange,
}: DateQuestionCardProps): ReactElement {
  const title = `Which date is ${question.exampleCell}?`;
  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="detail" tone="muted">
          Every date in “{question.heading}” is read the same way.
        </Text>
      </View>
      <View role="radiogroup" aria-label={title}>
        {question.readings.map((reading) => (
          <OptionRow
            key={reading.order}
            label={formatDate(reading.date)}
            detail={DATE_ORDER_LABELS[reading.order]}
            leading={
              <Icon
                name={reading.order === order ? 'radiobox-marked' : 'radiobox-blank'}
                tone="accent"
              />
            }
            isSelected={reading.order === order}
            onPress={() => onChange(reading.order)}
          />
        ))}
      </View>
    </Card>
  );
}
