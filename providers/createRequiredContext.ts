import { createContext, type Provider, useContext } from 'react';

/** Returns a provider, and a hook that throws when the provider is missing. */
export function createRequiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  Context.displayName = name;

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`Context ${name} has no provider`);
    return value;
  }

  return [Context.Provider, useRequiredValue];
}
