import type { ReactElement } from 'react';

import { FilterChip } from './FilterChip';
import type { ExpenseList } from '../../hooks/expenses/useExpenseList';
import { EXPENSE_CATEGORY_OPTIONS } from '../../utils/expenseLabels';
import { ChipRow } from '../ui/ChipRow';

export function ExpenseFilters({ list }: { list: ExpenseList }): ReactElement {
  const { filter, updateFilter, years, units } = list;
  return (
    <ChipRow>
      <FilterChip
        title="Year"
        allLabel="All years"
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={filter.year}
        onChange={(year) => updateFilter({ year })}
      />
      <FilterChip
        title="Category"
        allLabel="All categories"
        options={EXPENSE_CATEGORY_OPTIONS}
        value={filter.category}
        onChange={(category) => updateFilter({ category })}
      />
      {units.length > 0 && (
        <FilterChip
          title="Unit"
          allLabel="All units"
          options={units.map(({ id, label }) => ({ value: id, label }))}
          value={filter.unitId}
          onChange={(unitId) => updateFilter({ unitId })}
        />
      )}
    </ChipRow>
  );
}
