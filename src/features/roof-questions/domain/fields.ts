import type { RoofAnswers, RoofField } from '../../../shared/api';

// The limits are the server's. They are repeated here so that answers validate without a connection.
const SQUARES = { unit: 'SQ', max: 1000 };
const AREA = { unit: 'SF', max: 100_000 };
const LENGTH = { unit: 'LF', max: 10_000 };
const COUNT = { min: 0, max: 200, initialValue: 1 };

/** The numbers that are entered on a keypad. */
export const TYPED_FIELDS = {
  squares: SQUARES,
  drip_edge_lf: LENGTH,
  valley_lf: LENGTH,
  flashing_lf: LENGTH,
  gutters_lf: LENGTH,
  eave_lf: LENGTH,
  ridge_lf: LENGTH,
  hip_lf: LENGTH,
  steep_squares: SQUARES,
  high_roof_squares: SQUARES,
  low_slope_squares: SQUARES,
  waste_percent: { unit: '%', max: 50 },
  eave_overhang_in: { unit: 'IN', max: 96 },
  ridge_vent_lf: LENGTH,
  headwall_lf: LENGTH,
  decking_sf: AREA,
  downspout_lf: LENGTH,
  solar_panel_count: { unit: 'EA', max: COUNT.max },
  tarp_sf: AREA,
};

export const STEPPER_FIELDS = {
  pitch_rise: { min: 0, max: 24, initialValue: 6, suffix: '/12' },
  stories: { min: 1, max: 4 },
  vents: COUNT,
  layer_count: { min: 1, max: 5 },
  pipe_jack_count: COUNT,
  chimney_count: COUNT,
  cricket_count: COUNT,
  kick_out_count: COUNT,
  skylight_count: COUNT,
  satellite_dish_count: COUNT,
};

export type TypedField = keyof typeof TYPED_FIELDS;
export type StepperField = keyof typeof STEPPER_FIELDS;

/** Answers as the form shows them: a typed field can hold any text. */
export type RoofDraft = Omit<RoofAnswers, TypedField> &
  Partial<Record<TypedField, string | number | null>>;

export const LENGTH_FIELDS = ['drip_edge_lf', 'valley_lf', 'flashing_lf', 'gutters_lf'] as const;

export const MEASUREMENT_FIELDS = [
  'eave_lf',
  'ridge_lf',
  'hip_lf',
  'steep_squares',
  'high_roof_squares',
  'low_slope_squares',
  'waste_percent',
] as const;

/** The optional items, each with the answer that selecting its chip gives. */
export const EXTRA_ITEM_DEFAULTS = {
  pipe_jack_count: 1,
  ridge_vent_lf: '',
  chimney_count: 1,
  cricket_count: 1,
  skylight_count: 1,
  kick_out_count: 1,
  headwall_lf: '',
  layer_count: 2,
  ice_barrier_required: true,
  decking_sf: '',
  downspout_lf: '',
  satellite_dish_count: 1,
  solar_panel_count: '',
  tarp_sf: '',
  coordinated_trades: [],
} satisfies RoofDraft;

export type ExtraField = keyof typeof EXTRA_ITEM_DEFAULTS;

export const EXTRA_FIELDS = Object.keys(EXTRA_ITEM_DEFAULTS) as ExtraField[];

/** The fields that can be invalid, from the top of the screen. */
export const VALIDATED_FIELDS: RoofField[] = [
  'prior_covering',
  'pitch_rise',
  'stories',
  'squares',
  ...LENGTH_FIELDS,
  ...MEASUREMENT_FIELDS,
  ...EXTRA_FIELDS,
  'eave_overhang_in',
];

export function isTypedField(field: RoofField): field is TypedField {
  return field in TYPED_FIELDS;
}
