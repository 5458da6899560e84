import type { FleetParams } from '../fleetNavigation';
import type { LoadedFleet, RaceSelection } from '../fleetSelection';
import type { TrackLoad } from '../useFleet';

export interface RaceTabProps extends RaceSelection {
  fleet: LoadedFleet;
  params: FleetParams;
  load: TrackLoad;
}
