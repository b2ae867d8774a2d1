use estimate::{
    Estimate, EstimateLine, LineAction, MeasurementReport, PitchArea, RoofBlock, RoofMeasurements,
};
use rust_decimal::{Decimal, dec};
use serde_json::{Value, json};
use supplement::*;

pub const TEAR_OFF: &str = "Remove Laminated - comp. shingle rfg. | 20 SQ | 60";
pub const SHINGLES: &str = "Laminated - comp. shingle rfg. - w/out felt | 22 SQ | 280";
pub const FELT: &str = "Roofing felt - 15 lb. | 20 SQ | 40";

/// Builds a claim. A row is `description | quantity unit | unit price`, then any notes.
#[derive(Clone, Default)]
pub struct Claim {
    pub estimate: Estimate,
    pub profile: RoofProfile,
    pub report: Option<MeasurementReport>,
    pub saved_prices: SavedPrices,
    pub state_code: Option<&'static str>,
}

impl Claim {
    /// A 20 SQ architectural roof whose estimate has only `rows`.
    pub fn from_rows(rows: &[&str]) -> Self {
        let answers = json!({
            "prior_covering": "architectural",
            "pitch_rise": 5,
            "stories": 1,
            "squares": 20,
            "drip_edge_lf": 0,
        });
        Self::default().merge_answers(answers).add_rows(rows)
    }

    /// The same roof with tear-off, shingles and felt on lines 1 to 3. It has no findings.
    pub fn from_replacement() -> Self {
        Self::from_rows(&[TEAR_OFF, SHINGLES, FELT])
    }

    /// The same roof with a repair of 40 shingles on lines 1 and 2.
    pub fn from_repair() -> Self {
        Self::from_rows(&[
            "Remove Laminated - comp. shingle rfg (per SHINGLE) | 40 EA | 10",
            "Laminated - comp. shingle rfg (per SHINGLE) | 40 EA | 22",
        ])
    }

    pub fn add_rows(self, rows: &[&str]) -> Self {
        self.add_section("Dwelling Roof", rows)
    }

    pub fn add_section(mut self, heading: &str, rows: &[&str]) -> Self {
        for row in rows {
            let line_no = (self.estimate.lines.len() + 1).to_string();
            self.estimate.lines.push(EstimateLine {
                line_no,
                section: vec![heading.into()],
                ..parse_row(row)
            });
        }
        self
    }

    pub fn add_sketch(mut self, heading: &str, squares: i32) -> Self {
        self.estimate.roofs.push(RoofBlock {
            section: vec![heading.into()],
            squares: Some(squares.into()),
            perimeter_lf: Some(dec!(180)),
            ridge_lf: Some(dec!(50)),
            ..RoofBlock::default()
        });
        self
    }

    pub fn add_report(self, measurements: RoofMeasurements) -> Self {
        Self { report: Some(MeasurementReport { measurements, structures: Vec::new() }), ..self }
    }

    pub fn edit_last_line(mut self, edit: impl FnOnce(&mut EstimateLine)) -> Self {
        edit(self.estimate.lines.last_mut().unwrap());
        self
    }

    /// Merges `answers` into the profile, as the server merges a PATCH.
    pub fn merge_answers(self, answers: Value) -> Self {
        let mut profile = json!(self.profile);
        for (field, value) in answers.as_object().unwrap() {
            *profile.get_mut(field).unwrap() = value.clone();
        }
        Self { profile: serde_json::from_value(profile).unwrap(), ..self }
    }

    pub fn find_omissions(&self) -> Vec<Finding> {
        let input = AnalysisInput {
            estimate: &self.estimate,
            profile: &self.profile,
            report: self.report.as_ref(),
            saved_prices: &self.saved_prices,
            state_code: self.state_code,
        };
        find_omissions(&input).unwrap()
    }

    pub fn find_line(&self, rule: Rule) -> Option<Finding> {
        self.find_omissions().into_iter().find(|finding| finding.rule == rule)
    }

    /// Formats the findings as `drip_edge 180.00 LF at 3.50`, joined by `; `.
    pub fn summarize_findings(&self) -> String {
        let summaries = self.find_omissions().into_iter().map(|finding| {
            format!(
                "{} {} {} at {}",
                finding.key, finding.quantity, finding.unit, finding.unit_price
            )
        });
        summaries.collect::<Vec<_>>().join("; ")
    }
}

fn parse_row(row: &str) -> EstimateLine {
    let cells: Vec<_> = row.split(" | ").collect();
    let (quantity, unit) = cells[1].split_once(' ').unwrap();
    let (quantity, unit_price): (Decimal, Decimal) =
        (quantity.parse().unwrap(), cells[2].parse().unwrap());
    EstimateLine {
        description: cells[0].into(),
        action: match cells[0].split(' ').next().unwrap() {
            "Remove" | "Tear" => LineAction::Remove,
            "R&R" => LineAction::RemoveAndReplace,
            "Detach" => LineAction::DetachAndReset,
            "Install" => LineAction::InstallOnly,
            "Material" => LineAction::MaterialOnly,
            _ => LineAction::Replace,
        },
        notes: cells[3..].iter().map(ToString::to_string).collect(),
        quantity,
        unit: unit.into(),
        unit_price: Some(unit_price),
        total: Some(calculate_line_total(quantity, unit_price)),
        counted_in_total: true,
        ..EstimateLine::default()
    }
}

/// Takes `(pitch, square feet)` pairs, with the predominant pitch first.
pub fn build_measurements(areas: &[(u8, i32)]) -> RoofMeasurements {
    let build_area =
        |&(pitch_rise, area_sf): &(u8, i32)| PitchArea { pitch_rise, area_sf: area_sf.into() };
    let pitch_areas: Vec<_> = areas.iter().map(build_area).collect();
    RoofMeasurements {
        area_sf: Some(pitch_areas.iter().map(|area| area.area_sf).sum()),
        pitch_rise: Some(areas[0].0),
        eave_lf: Some(dec!(110)),
        rake_lf: Some(dec!(90)),
        valley_lf: Some(dec!(30)),
        pitch_areas,
        ..RoofMeasurements::default()
    }
}
