//! Recognizes a roofing item from a line's description. Carriers print no item codes.

use std::sync::LazyLock;

use regex::{Regex, RegexSet};

use super::compile_pattern;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub enum Item {
    Covering,
    /// Shingles priced by the piece.
    ShingleRepair,
    AdditionalLayer,
    SteepCharge,
    HighRoofCharge,
    Felt,
    DoubleFelt,
    IceBarrier,
    /// One ice barrier line for both eaves and valleys.
    EaveAndValleyBarrier,
    /// Any valley lining other than metal.
    ValleyMembrane,
    ValleyMetal,
    DripEdge,
    MetalEdgeTrim,
    Starter,
    HipRidgeCap,
    RidgeVent,
    /// A ridge vent that takes no cap over it.
    MetalRidgeVent,
    StaticVent,
    /// A turbine, exhaust, power or off-ridge vent.
    OtherVent,
    PipeJack,
    StepFlashing,
    CounterFlashing,
    /// One product for both sidewalls and endwalls.
    WallFlashing,
    ChimneyFlashing,
    Cricket,
    KickOut,
    SkylightFlashing,
    Decking,
    Gutter,
    Downspout,
    SatelliteDish,
    SolarPanel,
    Tarp,
    Debris,
    Permit,
    OverheadAndProfit,
}

use Item::*;

impl Item {
    /// Whether a line counts for every roof, whichever section prints it.
    pub fn is_claim_wide(self) -> bool {
        matches!(self, Gutter | Downspout | Debris | Permit | OverheadAndProfit)
    }
}

/// The first match in the lowercase description wins. `None` stops a wording that a later, more
/// general pattern would misread.
const PATTERNS: &[(Option<Item>, &str)] = &[
    (None, r"^\W*(seal|prime|paint|stain|clean)\b|- (paint|clean)$"),
    (None, r"labor minimum|minimum charge|per hour|cornice|calibrat|re-?nail"),
    (Some(OverheadAndProfit), r"overhead (&|and) profit|\bo ?& ?p\b"),
    (Some(Permit), r"\bpermits?\b"),
    (Some(SteepCharge), r"\bsteep\b|(pitch|slope) charge"),
    (Some(HighRoofCharge), r"high (roof|charge)|(height|story) charge|charge.*roof.*stor(y|ies)"),
    (None, r"add\S* layer of (felt|underlayment)|(felt|underlayment).*additional layer"),
    (Some(AdditionalLayer), r"\b(add\S*|extra|second|2nd) layer"),
    (Some(Tarp), r"\btarp(s|ing|aulin)?\b|temporary (roof )?repair"),
    (Some(SolarPanel), r"solar.*(panel|array)|photovoltaic"),
    (Some(SatelliteDish), r"satellite"),
    (Some(DripEdge), r"drip[- ]?edge|gutter apron"),
    (Some(MetalEdgeTrim), r"(eave|gable|rake) trim"),
    (Some(IceBarrier), r"\bice ?(&|and|/) ?water|\bice (barrier|shield|guard)|\b(iws|i[&/]w)\b"),
    (Some(ValleyMetal), r"valley.*(metal|flashing|aluminum|steel|copper)|(metal|flashing).*valley"),
    (Some(OtherVent), r"off[- ]ridge"),
    (Some(MetalRidgeVent), r"ridge vent.*(aluminum|metal)"),
    (Some(RidgeVent), r"ridge vent|vent, ridge"),
    (Some(HipRidgeCap), r"\b(ridge|hip) ?(cap|shingle|tile|(/|&|and) ?(ridge|hip))"),
    (Some(KickOut), r"kick[- ]?out"),
    (Some(Cricket), r"cricket|saddle"),
    (Some(ChimneyFlashing), r"chimney.*flashing|flashing.*chimney"),
    (Some(SkylightFlashing), r"(skylight|roof window).*flashing|flashing.*skylight"),
    (None, r"furnace|rain cap|flue cap|chase cover|dryer"),
    (Some(PipeJack), r"(pipe|roof|lead) ?jack|(pipe|split|plumbing|lead) boot|pipe flashing"),
    (Some(WallFlashing), r"sidewall ?/ ?endwall"),
    (Some(StepFlashing), r"\b(step|side ?wall|l)[- ]flashing|flashing\W+(step|side ?wall)"),
    (Some(CounterFlashing), r"(counter|apron)[- ]?flashing|flashing\W+(counter|apron)"),
    (Some(CounterFlashing), r"(end|head) ?wall.*flashing|flashing.*(end|head) ?wall"),
    (Some(OtherVent), r"turbine|exhaust (cap|vent)|power.*\bvent|\bvent.*power"),
    (Some(StaticVent), r"(roof|box|static) vent|turtle"),
    (None, r"\b(guards?|screens?|extensions?|splash|flashing|patio cover)\b"),
    (Some(Gutter), r"\bgutters?\b"),
    (Some(Downspout), r"down ?spout"),
    (None, r"\b(siding|fascia|soffit|floor(ing)?|ceiling|walls?|windows?|doors?|fence)\b"),
    (Some(Starter), r"starter"),
    (Some(Decking), r"sheathing|decking|roof deck"),
    (Some(Debris), r"dumpster|dump (trailer|truck|fee)|haul debris|debris (removal|disposal|haul)"),
    (Some(Felt), r"\bfelt\b|underlayment"),
    (Some(ShingleRepair), r"per shingle"),
    (None, r"for \w+ roofing"),
    (Some(Covering), r"shingle|\b(shng|rfg|tpo|epdm|shakes)\b|roofing|bitumen|tear[- ]off"),
    (Some(Covering), r"roof (covering|tile|panel)|(tile|metal) roof|standing seam"),
    (Some(ValleyMembrane), r"valley"),
];

static PATTERN_SET: LazyLock<RegexSet> = LazyLock::new(|| {
    RegexSet::new(PATTERNS.iter().map(|(_, pattern)| pattern))
        .expect("PATTERNS must be valid regular expressions")
});

/// What a line includes or leaves out, such as `w/out felt`, does not name its item.
static INCLUSION_CLAUSE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"[ (](w/|(with|without|incl|includes|including)\b).*"));

pub fn classify_description(description: &str) -> Option<Item> {
    let description = description.to_lowercase();
    let subject = INCLUSION_CLAUSE.replace(&description, "");
    let first_index = PATTERN_SET.matches(&subject).into_iter().next()?;
    PATTERNS[first_index].0
}
