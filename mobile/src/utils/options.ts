import { sortByText } from '@gable/domain';

/** One choice of a picker, a row of chips or a segmented control. */
export interface LabeledOption<Value> {
  value: Value;
  label: string;
}

/** One option per value of an enum, in the enum's order. */
export function buildOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): LabeledOption<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

export function buildSortedOptions(labelByValue: Record<string, string>): LabeledOption<string>[] {
  return sortByText(
    buildOptions(Object.keys(labelByValue), labelByValue),
    (option) => option.label,
  );
}
