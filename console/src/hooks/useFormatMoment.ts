import { useMemo } from 'react';
import { useSession } from './useSession';

/** Times are the site's own, wherever the browser is. */
export function useFormatMoment(): (moment: string) => string {
  const { timeZone } = useSession().installation;
  return useMemo(() => {
    const format = new Intl.DateTimeFormat(undefined, {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    });
    return (moment) => format.format(new Date(moment));
  }, [timeZone]);
}
