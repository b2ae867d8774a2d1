import type { LucideIcon } from 'lucide-react-native';
import Blocks from 'lucide-react-native/icons/blocks';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Building from 'lucide-react-native/icons/building';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Layers2 from 'lucide-react-native/icons/layers-2';
import Percent from 'lucide-react-native/icons/percent';
import Receipt from 'lucide-react-native/icons/receipt';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Ruler from 'lucide-react-native/icons/ruler';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Scroll from 'lucide-react-native/icons/scroll';
import Shovel from 'lucide-react-native/icons/shovel';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import Sun from 'lucide-react-native/icons/sun';
import Tent from 'lucide-react-native/icons/tent';
import Triangle from 'lucide-react-native/icons/triangle';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Truck from 'lucide-react-native/icons/truck';
import Wind from 'lucide-react-native/icons/wind';

import type { Rule } from '../../../shared/api';

export const RULE_ICONS: Record<Rule, LucideIcon> = {
  tear_off: Shovel,
  roof_covering: House,
  additional_layer: Layers2,
  shingle_grade: Gem,
  steep_charge: TriangleRight,
  high_roof: Building,
  underlayment: Scroll,
  low_slope_underlayment: Scroll,
  ice_barrier: Snowflake,
  valley_lining: Ruler,
  drip_edge: Droplets,
  starter_course: Layers,
  hip_ridge_cap: ChevronsUp,
  ridge_vent: Wind,
  roof_vent: Fan,
  pipe_jack: Cylinder,
  step_flashing: Blocks,
  counter_flashing: BrickWall,
  chimney_flashing: Flame,
  chimney_cricket: Triangle,
  kick_out_flashing: CornerDownRight,
  skylight_flashing: Sun,
  decking: Rows3,
  gutter: CloudRain,
  satellite_dish: SatelliteDish,
  solar_panel: SolarPanel,
  emergency_tarp: Tent,
  debris_disposal: Truck,
  permit: Receipt,
  overhead_and_profit: Percent,
};
