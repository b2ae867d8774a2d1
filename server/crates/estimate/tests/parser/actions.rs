use estimate::LineAction::{
    self, DetachAndReset, InstallOnly, MaterialOnly, Remove, RemoveAndReplace, Replace,
};
use estimate::parse_line_action;

fn assert_actions(cases: &[(&str, LineAction)]) {
    for &(description, expected) in cases {
        assert_eq!(parse_line_action(description), expected, "{description}");
    }
}

#[test]
fn action_can_start_the_description() {
    assert_actions(&[
        ("R&R Drip edge", RemoveAndReplace),
        ("Remove & Replace - Ridge Vent", RemoveAndReplace),
        ("Remove Additional charge for steep roof", Remove),
        ("Tear off, haul and dispose of comp. shingles - Laminated", Remove),
        ("Tear Out - Modified Bitumen", Remove),
        ("Detach & Reset Roof vent", DetachAndReset),
        ("Install Laminated - comp. shingle rfg.", InstallOnly),
        ("Material Only 3 tab - 25 yr.", MaterialOnly),
        ("Replace Felt 15LB", Replace),
    ]);
}

#[test]
fn action_can_be_a_later_clause() {
    assert_actions(&[
        ("Gutter / downspout - Detach & reset", DetachAndReset),
        ("Satellite Dish, Mini - Rem/Reset", DetachAndReset),
        ("Roof Vent, Turbine, Medium - Tear Out", Remove),
        ("Add. layer of felt/underlayment, remove (no haul off)", Remove),
        ("Add. layer of comp. shingles, remove & disp. - 3 tab", Remove),
        ("Shingles, 3-Tab, 20 Year, Supply", MaterialOnly),
        ("Shingles, 3-Tab, 20 Year, Install", InstallOnly),
    ]);
}

#[test]
fn description_without_an_action_is_a_replacement() {
    assert_actions(&[
        ("Drip edge", Replace),
        ("Debris Removal - All Roofing", Replace),
        ("Supply line", Replace),
        ("", Replace),
    ]);
}
