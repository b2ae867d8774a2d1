use rust_decimal::{Decimal, dec};

pub const ROOF_SECTION: &str = "Dwelling Roof";

/// Section, description, quantity, unit and unit price.
const DEFAULT_LINES: [(&str, &str, Decimal, &str, Decimal); 15] = [
    (ROOF_SECTION, "Tear off comp. shingles - Laminated", dec!(28.40), "SQ", dec!(68.42)),
    (ROOF_SECTION, "Laminated - comp. shingle rfg. - w/out felt", dec!(31.33), "SQ", dec!(262.18)),
    (ROOF_SECTION, "Roofing felt - 15 lb.", dec!(28.40), "SQ", dec!(36.75)),
    (ROOF_SECTION, "Hip / Ridge cap - composition shingles", dec!(86.00), "LF", dec!(5.64)),
    (ROOF_SECTION, "Flashing - pipe jack", dec!(3.00), "EA", dec!(54.20)),
    (ROOF_SECTION, "Valley metal", dec!(40.00), "LF", dec!(7.10)),
    (ROOF_SECTION, "Roof vent - turtle type - Metal", dec!(4.00), "EA", dec!(74.86)),
    (ROOF_SECTION, "Exhaust cap - through roof", dec!(1.00), "EA", dec!(104.35)),
    (ROOF_SECTION, "Detach & Reset Digital satellite system", dec!(1.00), "EA", dec!(46.90)),
    ("Front Elevation", "R&R Gutter / downspout - aluminum", dec!(64.00), "LF", dec!(10.12)),
    ("Front Elevation", "R&R Window screen", dec!(3.00), "EA", dec!(48.55)),
    ("Front Elevation", "Paint overhead door", dec!(1.00), "EA", dec!(168.40)),
    ("Fence", "Clean with pressure/chemical spray", dec!(480.00), "SF", dec!(0.46)),
    ("Fence", "Stain - wood fence/gate", dec!(480.00), "SF", dec!(1.12)),
    ("Debris Removal", "Dumpster load - Approx. 20 yards", dec!(1.00), "EA", dec!(545.00)),
];

#[derive(Clone)]
pub struct SampleLine {
    pub section: String,
    pub description: String,
    pub quantity: Decimal,
    pub unit: String,
    pub unit_price: Decimal,
    pub is_paid_when_incurred: bool,
    /// A line that is not printed still counts in the totals, like a row that a scan lost.
    pub is_printed: bool,
}

impl SampleLine {
    /// Returns a line of the roof section.
    pub fn new(description: &str, quantity: Decimal, unit: &str, unit_price: Decimal) -> Self {
        Self {
            section: ROOF_SECTION.to_owned(),
            description: description.to_owned(),
            quantity,
            unit: unit.to_owned(),
            unit_price,
            is_paid_when_incurred: false,
            is_printed: true,
        }
    }
}

/// A hail estimate for a roof of 28.40 squares. By default it has 40 LF of valley, and no drip
/// edge, starter, steep, high roof or permit line. Text must be ASCII.
#[derive(Clone)]
pub struct SampleEstimate {
    pub carrier_name: String,
    pub claim_number: String,
    pub insured_name: String,
    pub address: String,
    pub adjuster_email: String,
    /// Printed by section, in the order of each section's first line.
    pub lines: Vec<SampleLine>,
}

impl Default for SampleEstimate {
    fn default() -> Self {
        let lines = DEFAULT_LINES.map(|(section, description, quantity, unit, price)| SampleLine {
            section: section.to_owned(),
            ..SampleLine::new(description, quantity, unit, price)
        });
        let deferred_line = SampleLine {
            is_paid_when_incurred: true,
            ..SampleLine::new("Ice & water barrier", dec!(186.00), "SF", dec!(1.92))
        };
        Self {
            carrier_name: "Lone Prairie Mutual".to_owned(),
            claim_number: "43-K812".to_owned(),
            insured_name: "Dana Whitlock".to_owned(),
            address: "4821 Pecan Hollow Dr, Plano, TX 75024".to_owned(),
            adjuster_email: "m.okafor@loneprairie.example".to_owned(),
            lines: lines.into_iter().chain([deferred_line]).collect(),
        }
    }
}

impl SampleEstimate {
    /// Returns the default estimate without its row 5: 3 pipe jacks at $54.20, $167.48 with tax.
    pub fn build_unreconciled() -> Self {
        let mut estimate = Self::default();
        estimate.lines[4].is_printed = false;
        estimate
    }
}
