import {useEffect, useState} from 'react';
import {usePlatformServices} from '@providers/RuntimeContext';

/** Returns what the stable function `readSetting` resolves to, read again on each return from the device's settings. */
export const useSystemSetting = readSetting => {
  const {network} = usePlatformServices();
  const [value, setValue] = useState();

  useEffect(() => {
    const refreshValue = async () => setValue(await readSetting());
    refreshValue();
    return network.subscribeToForeground(refreshValue);
  }, [network, readSetting]);

  return value;
};
