import {createContext, use} from 'react';

/** Creates a context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = use(Context);
    if (value === null) {
      throw new Error(`${name} was read outside its provider`);
    }
    return value;
  }

  return [Context, useRequiredValue] as const;
}
