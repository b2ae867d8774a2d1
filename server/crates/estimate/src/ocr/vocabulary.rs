//! Corrects the words that identify a label or a roofing item. A misspelled item would be reported
//! as missing from the estimate.

use std::collections::HashMap;
use std::sync::LazyLock;

use strsim::levenshtein;

use crate::Word;

const LABEL_WORDS: &str = "\
    claim continued cost date deductible depreciation estimate guide incurred insured item length \
    less line list loss number overhead perimeter price profit recoverable replacement ridge \
    squares subtotal subtotals summary total totals value";
/// Includes valid words such as `change`, which would otherwise become a similar item word.
const ITEM_WORDS: &str = "\
    additional aluminum apron asphalt barrier cap change charge chimney composition continuous \
    cornice counterflashing cricket debris detach dispose downspout drip dumpster eave edge endwall \
    exhaust felt flashing furnace gable gutter gutters haul high hip ice install jack labor \
    laminated layer lb material metal off only paint permit permits pipe profile rain rake remove \
    replace reset rfg ridge roof roofing satellite sheathing shield shingle shingles sidewalk \
    sidewall single skylight slope starter steep step stones stories supply tarp tear turbine turtle \
    underlayment valley vent water";
/// Each group of lowercase characters, with the letter that it resembles.
const LOOKALIKES: &[(&str, char)] =
    &[("i1!|]", 'l'), ("0", 'o'), ("c¢", 'e'), ("5$", 's'), ("q", 'g'), ("y", 'v'), ("f", 't')];
/// A shorter word is often one letter away from another valid word.
const MIN_FUZZY_MATCH_LENGTH: usize = 6;

type ShapeIndex = LazyLock<HashMap<String, &'static str>>;

static LABELS_BY_SHAPE: ShapeIndex = LazyLock::new(|| index_by_shape(LABEL_WORDS));
static ITEMS_BY_SHAPE: ShapeIndex = LazyLock::new(|| index_by_shape(ITEM_WORDS));

/// Changes only lookalike characters, as in `Totais`, so it is safe for any text.
pub fn correct_label_word(word: &mut Word) {
    respell_word(word, |text| LABELS_BY_SHAPE.get(&reduce_to_shape(text)).copied());
}

/// Only for a line's description: elsewhere it would change names such as `Lee` and `Root`.
pub fn correct_item_word(word: &mut Word) {
    respell_word(word, |text| {
        let exact_match = ITEM_WORDS.split(' ').find(|item| item.eq_ignore_ascii_case(text));
        exact_match
            .or_else(|| ITEMS_BY_SHAPE.get(&reduce_to_shape(text)).copied())
            .or_else(|| find_similar_item(text))
    });
}

/// Allows one wrong letter inside the word. Its ends distinguish `starter` from `started`.
fn find_similar_item(text: &str) -> Option<&'static str> {
    let text = text.to_lowercase();
    let get_ends = |word: &str| (word.chars().next(), word.chars().next_back());
    ITEM_WORDS.split(' ').find(|item| {
        item.len() >= MIN_FUZZY_MATCH_LENGTH
            && get_ends(item) == get_ends(&text)
            && levenshtein(item, &text) == 1
    })
}

/// Corrects each part of a compound such as `edge/gutter`, and keeps the punctuation around it.
fn respell_word(word: &mut Word, find_spelling: impl Fn(&str) -> Option<&'static str>) {
    let respell_part = |part: &str| {
        let text = part.trim_matches(|character: char| !character.is_alphanumeric());
        match find_spelling(text).filter(|spelling| !text.eq_ignore_ascii_case(spelling)) {
            Some(spelling) => part.replacen(text, &copy_capitalization(text, spelling), 1),
            None => part.to_owned(),
        }
    };
    word.text = word.text.split_inclusive(['/', '-']).map(respell_part).collect();
}

fn copy_capitalization(text: &str, spelling: &str) -> String {
    let capital_count = match text.matches(char::is_uppercase).count() {
        count if count * 2 > spelling.len() => spelling.len(),
        // `I` for `l` is not a capital, and `l` for `I` is one.
        _ if spelling.starts_with('l') => usize::from(text.starts_with('L')),
        _ if spelling.starts_with('i') => usize::from(!text.starts_with('i')),
        _ => usize::from(!text.starts_with(char::is_lowercase)),
    };
    let (capitals, remainder) = spelling.split_at(capital_count);
    capitals.to_uppercase() + remainder
}

fn index_by_shape(words: &'static str) -> HashMap<String, &'static str> {
    words.split(' ').map(|word| (reduce_to_shape(word), word)).collect()
}

fn reduce_to_shape(text: &str) -> String {
    let reduce_character = |character| {
        let lookalike = LOOKALIKES.iter().find(|(group, _)| group.contains(character));
        lookalike.map_or(character, |&(_, letter)| letter)
    };
    let shape: String = text.to_lowercase().chars().map(reduce_character).collect();
    shape.replace("rn", "m").replace("rl", "n").replace("utt", "uu")
}
