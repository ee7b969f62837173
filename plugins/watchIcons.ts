import type { MetricKey } from '../src/metrics/catalog';

interface WatchIcon {
  /** The phone app's icon, for Wear OS. native/android/icons holds it as lucide_<lucideName>.xml. */
  lucideName: string;
  /** The closest SF Symbol, for the Apple Watch. watchOS 10 has SF Symbols 5.0. */
  symbolName: string;
}

export const WATCH_ICONS: Record<MetricKey, WatchIcon> = {
  steps: { lucideName: 'footprints', symbolName: 'shoeprints.fill' },
  distance: {
    lucideName: 'route',
    symbolName: 'point.topleft.down.to.point.bottomright.curvepath',
  },
  active_energy: { lucideName: 'flame', symbolName: 'flame' },
  resting_energy: { lucideName: 'battery_medium', symbolName: 'battery.50percent' },
  floors_climbed: { lucideName: 'building', symbolName: 'building' },
  exercise_time: { lucideName: 'timer', symbolName: 'timer' },
  stand_time: { lucideName: 'person_standing', symbolName: 'figure.stand' },
  wheelchair_pushes: { lucideName: 'accessibility', symbolName: 'figure.roll' },
  heart_rate: { lucideName: 'heart', symbolName: 'heart' },
  resting_heart_rate: { lucideName: 'heart_pulse', symbolName: 'arrow.down.heart' },
  heart_rate_variability: { lucideName: 'activity', symbolName: 'waveform.path.ecg' },
  blood_pressure_systolic: { lucideName: 'gauge', symbolName: 'gauge.with.dots.needle.67percent' },
  blood_pressure_diastolic: {
    lucideName: 'circle_gauge',
    symbolName: 'gauge.with.dots.needle.33percent',
  },
  vo2_max: { lucideName: 'mountain', symbolName: 'mountain.2' },
  blood_oxygen: { lucideName: 'wind', symbolName: 'wind' },
  blood_glucose: { lucideName: 'droplet', symbolName: 'drop' },
  respiratory_rate: { lucideName: 'audio_waveform', symbolName: 'waveform' },
  body_temperature: { lucideName: 'thermometer', symbolName: 'thermometer.medium' },
  basal_body_temperature: { lucideName: 'thermometer_sun', symbolName: 'thermometer.sun' },
  weight: { lucideName: 'scale', symbolName: 'scalemass' },
  height: { lucideName: 'ruler', symbolName: 'ruler' },
  body_mass_index: { lucideName: 'calculator', symbolName: 'plus.forwardslash.minus' },
  body_fat: { lucideName: 'percent', symbolName: 'percent' },
  lean_body_mass: { lucideName: 'biceps_flexed', symbolName: 'dumbbell' },
  sleep_duration: { lucideName: 'moon', symbolName: 'moon' },
  time_in_bed: { lucideName: 'bed', symbolName: 'bed.double' },
  sleep_deep: { lucideName: 'moon_star', symbolName: 'moon.stars' },
  sleep_rem: { lucideName: 'brain', symbolName: 'brain' },
  sleep_light: { lucideName: 'cloud_moon', symbolName: 'cloud.moon' },
  sleep_awake: { lucideName: 'eye', symbolName: 'eye' },
  water: { lucideName: 'glass_water', symbolName: 'waterbottle' },
  caffeine: { lucideName: 'coffee', symbolName: 'cup.and.saucer' },
  dietary_energy: { lucideName: 'utensils', symbolName: 'fork.knife' },
  protein: { lucideName: 'beef', symbolName: 'fish' },
  carbohydrates: { lucideName: 'wheat', symbolName: 'carrot' },
  dietary_fat: { lucideName: 'nut', symbolName: 'frying.pan' },
  mindful_minutes: { lucideName: 'leaf', symbolName: 'leaf' },
  time_in_daylight: { lucideName: 'sun', symbolName: 'sun.max' },
};
