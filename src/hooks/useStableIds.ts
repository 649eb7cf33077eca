import {useState} from 'react';

import {useDevice} from '@infra/device/deviceContext';

/** Returns a function that gives each key one new id for as long as the screen is mounted. */
export function useStableIds(): (key: string) => string {
  const {generateUuid} = useDevice();
  const [idsByKey] = useState(() => new Map<string, string>());
  return key => {
    const id = idsByKey.get(key) ?? generateUuid();
    idsByKey.set(key, id);
    return id;
  };
}
