import { formatDate } from '@treadcast/common';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useRoundup } from '../../lib/plans';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { DayPlanList } from './DayPlanList';

export function Roundup() {
  const query = useRoundup();
  return (
    <DayPlanList
      query={query}
      header={
        query.data && (
          <AppText variant="caption">
            {formatDate(query.data.date)} · watched and nearby, best first
          </AppText>
        )
      }
      emptyState={
        <EmptyState
          Icon={CalendarDays}
          title="Nothing to round up yet"
          message="Watch a network. With your location and the roundup turned on in Settings, nearby networks show too."
        />
      }
    />
  );
}
