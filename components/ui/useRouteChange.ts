import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onChange` when the focused route is no longer the one that was focused at mount. */
export function useRouteChange(onChange: () => void): void {
  const container = useContext(NavigationContainerRefContext);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const initialKey = container?.getCurrentRoute()?.key;
    return container?.addListener('state', () => {
      if (container.getCurrentRoute()?.key !== initialKey) handleChange();
    });
  }, [container]);
}
