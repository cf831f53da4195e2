import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { FieldProps } from '../form/fieldProps';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';

interface CandidateChipsProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** Values for the field, as they would be typed. */
  candidates: string[];
  formatCandidate?: (candidate: string) => string;
}

/** The other values that a scan offers for a field. One tap replaces the field's value. */
export function CandidateChips<Values extends FieldValues, Output>({
  control,
  name,
  label,
  candidates,
  formatCandidate,
}: CandidateChipsProps<Values, Output>): ReactElement | null {
  const { field } = useController({ control, name });
  const otherCandidates = candidates.filter((candidate) => candidate !== field.value);
  if (otherCandidates.length === 0) return null;
  return (
    <ChipRow>
      <Text variant="detail" tone="muted" style={styles.label}>
        {label}
      </Text>
      {otherCandidates.map((candidate) => (
        <Chip
          key={candidate}
          label={formatCandidate?.(candidate) ?? candidate}
          onPress={() => field.onChange(candidate)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'center' },
});
