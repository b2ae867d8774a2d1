//! Prints a [`SampleEstimate`] in the most common carrier layout.

use rust_decimal::{Decimal, dec};
use supplement::{calculate_line_total, format_money, format_quantity};

use super::page::{LEFT_MARGIN, Page, RIGHT_MARGIN, build_pdf};
use super::{ROOF_SECTION, SampleEstimate, SampleLine};

/// Only materials are taxed, so this is less than the sales tax rate.
const TAX_RATE: Decimal = dec!(0.03);
const DEPRECIATION_RATE: Decimal = dec!(0.25);
const DEDUCTIBLE: Decimal = dec!(2500);
const COLUMN_TITLES: [&str; 6] = ["QUANTITY", "UNIT PRICE", "TAX", "RCV", "DEPREC.", "ACV"];
const COLUMN_RIGHT_EDGES: [f32; 6] = [300.0, 362.0, 404.0, 460.0, 516.0, RIGHT_MARGIN];

#[derive(Default)]
struct Amounts {
    tax: Decimal,
    replacement_cost: Decimal,
    depreciation: Decimal,
}

impl Amounts {
    fn sum_lines<'a>(lines: impl IntoIterator<Item = &'a SampleLine>) -> Self {
        let mut amounts = Self::default();
        for line in lines {
            let subtotal = calculate_line_total(line.quantity, line.unit_price);
            let tax = calculate_line_total(subtotal, TAX_RATE);
            amounts.tax += tax;
            amounts.replacement_cost += subtotal + tax;
            amounts.depreciation += calculate_line_total(subtotal, DEPRECIATION_RATE);
        }
        amounts
    }

    fn draw_cells(&self, page: &mut Page) {
        let cells = [
            format_quantity(self.tax),
            format_quantity(self.replacement_cost),
            format_deduction(self.depreciation),
            format_quantity(self.replacement_cost - self.depreciation),
        ];
        for (&right, text) in COLUMN_RIGHT_EDGES[2..].iter().zip(cells) {
            page.draw_right_aligned_cell(right, &text);
        }
    }
}

impl SampleEstimate {
    /// The pages are the cover, the roof (up to 30 lines), the other sections and the summary.
    pub fn to_pdf(&self) -> Vec<u8> {
        let [mut cover, mut roof_page, mut other_page, mut summary] =
            std::array::from_fn(|_| self.create_page());
        self.draw_cover(&mut cover);
        let mut line_count = 0;
        self.draw_section(&mut roof_page, ROOF_SECTION, &mut line_count);
        let mut drawn_sections = vec![ROOF_SECTION];
        for section in self.lines.iter().map(|line| line.section.as_str()) {
            if !drawn_sections.contains(&section) {
                self.draw_section(&mut other_page, section, &mut line_count);
                drawn_sections.push(section);
            }
        }
        let totals = Amounts::sum_lines(self.list_counted_lines());
        totals.draw_cells(other_page.end_row().draw_cell(LEFT_MARGIN, "Line Item Totals: HAIL"));
        draw_summary(&mut summary, &totals);
        build_pdf(vec![cover, roof_page, other_page, summary])
    }

    fn list_counted_lines(&self) -> impl Iterator<Item = &SampleLine> {
        self.lines.iter().filter(|line| !line.is_paid_when_incurred)
    }

    fn create_page(&self) -> Page {
        let mut page = Page::new(&self.carrier_name);
        page.underline_row().draw_row("Property Claims, PO Box 5500, Abilene, TX 79608").end_row();
        page
    }

    fn draw_cover(&self, page: &mut Page) {
        let groups: [&[(&str, &str)]; 3] = [
            &[("Insured:", &self.insured_name), ("Property:", &self.address)],
            &[("Claim Rep.:", "Morgan Okafor"), ("E-mail:", &self.adjuster_email)],
            &[
                ("Claim Number:", &self.claim_number),
                ("Policy Number:", "HO-7730214"),
                ("Type of Loss:", "Hail"),
                ("Date of Loss:", "5/14/2026"),
                ("Price List:", "TXDF8X_MAY26"),
            ],
        ];
        for fields in groups {
            for (label, value) in fields {
                page.draw_cell(LEFT_MARGIN, label).draw_cell(112.0, value).end_row();
            }
            page.end_row();
        }
        page.draw_row("If your contractor's estimate is higher, contact us before repairs begin.");
    }

    fn draw_section(&self, page: &mut Page, section: &str, line_count: &mut usize) {
        page.draw_heading(section);
        if section == ROOF_SECTION {
            page.draw_cell(200.0, "2,840.00 Surface Area");
            page.draw_cell(400.0, "28.40 Number of Squares").end_row();
            page.draw_cell(200.0, "246.00 Total Perimeter Length");
            page.draw_cell(400.0, "86.00 Total Ridge Length").end_row().end_row();
        }
        page.draw_cell(LEFT_MARGIN, "DESCRIPTION");
        for (right, title) in COLUMN_RIGHT_EDGES.into_iter().zip(COLUMN_TITLES) {
            page.draw_right_aligned_cell(right, title);
        }
        page.underline_row().end_row();
        for line in self.lines.iter().filter(|line| line.section == section) {
            *line_count += 1;
            if line.is_printed {
                draw_line(page, line, *line_count);
            }
        }
        page.draw_cell(LEFT_MARGIN, &format!("Totals: {section}"));
        Amounts::sum_lines(self.list_counted_lines().filter(|line| line.section == section))
            .draw_cells(page);
        page.end_row();
    }
}

fn draw_line(page: &mut Page, line: &SampleLine, line_number: usize) {
    let quantity = format!("{} {}", format_quantity(line.quantity), line.unit);
    page.draw_cell(LEFT_MARGIN, &format!("{line_number}. {}", line.description))
        .draw_right_aligned_cell(COLUMN_RIGHT_EDGES[0], &quantity)
        .draw_right_aligned_cell(COLUMN_RIGHT_EDGES[1], &format_quantity(line.unit_price));
    Amounts::sum_lines([line]).draw_cells(page);
    if line.is_paid_when_incurred {
        page.strike_row().end_row();
        page.draw_cell(LEFT_MARGIN, "This code upgrade is payable when incurred.");
    }
    page.end_row();
}

fn draw_summary(page: &mut Page, totals: &Amounts) {
    let actual_cash_value = totals.replacement_cost - totals.depreciation;
    let rows = [
        ("Line Item Total", format_quantity(totals.replacement_cost - totals.tax)),
        ("Material Sales Tax", format_quantity(totals.tax)),
        ("Replacement Cost Value", format_money(totals.replacement_cost)),
        ("Less Depreciation", format_deduction(totals.depreciation)),
        ("Actual Cash Value", format_money(actual_cash_value)),
        ("Less Deductible", format_deduction(DEDUCTIBLE)),
        ("Net Claim", format_money(actual_cash_value - DEDUCTIBLE)),
        ("Total Recoverable Depreciation", format_quantity(totals.depreciation)),
    ];
    page.draw_heading("Summary for Dwelling");
    for (label, amount) in rows {
        page.draw_cell(LEFT_MARGIN, label).draw_right_aligned_cell(RIGHT_MARGIN, &amount).end_row();
    }
}

fn format_deduction(amount: Decimal) -> String {
    format!("({})", format_quantity(amount))
}
