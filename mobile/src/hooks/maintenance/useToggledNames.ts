import { useState } from 'react';

/** A list of names that starts empty, and the function that adds or removes one. */
export function useToggledNames(): [names: string[], toggleName: (name: string) => void] {
  const [names, setNames] = useState<string[]>([]);

  function toggleName(name: string): void {
    setNames((current) =>
      current.includes(name) ? current.filter((other) => other !== name) : [...current, name],
    );
  }

  return [names, toggleName];
}
