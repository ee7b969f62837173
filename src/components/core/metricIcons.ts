import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Activity from 'lucide-react-native/icons/activity';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bed from 'lucide-react-native/icons/bed';
import Beef from 'lucide-react-native/icons/beef';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Brain from 'lucide-react-native/icons/brain';
import Building from 'lucide-react-native/icons/building';
import Calculator from 'lucide-react-native/icons/calculator';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Nut from 'lucide-react-native/icons/nut';
import Percent from 'lucide-react-native/icons/percent';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';

import type { MetricKey } from '@/metrics/catalog';

export const METRIC_ICONS: Record<MetricKey, LucideIcon> = {
  steps: Footprints,
  distance: Route,
  active_energy: Flame,
  resting_energy: BatteryMedium,
  floors_climbed: Building,
  exercise_time: Timer,
  stand_time: PersonStanding,
  wheelchair_pushes: Accessibility,
  heart_rate: Heart,
  resting_heart_rate: HeartPulse,
  heart_rate_variability: Activity,
  blood_pressure_systolic: Gauge,
  blood_pressure_diastolic: CircleGauge,
  vo2_max: Mountain,
  blood_oxygen: Wind,
  blood_glucose: Droplet,
  respiratory_rate: AudioWaveform,
  body_temperature: Thermometer,
  basal_body_temperature: ThermometerSun,
  weight: Scale,
  height: Ruler,
  body_mass_index: Calculator,
  body_fat: Percent,
  lean_body_mass: BicepsFlexed,
  sleep_duration: Moon,
  time_in_bed: Bed,
  sleep_deep: MoonStar,
  sleep_rem: Brain,
  sleep_light: CloudMoon,
  sleep_awake: Eye,
  water: GlassWater,
  caffeine: Coffee,
  dietary_energy: Utensils,
  protein: Beef,
  carbohydrates: Wheat,
  dietary_fat: Nut,
  mindful_minutes: Leaf,
  time_in_daylight: Sun,
};
