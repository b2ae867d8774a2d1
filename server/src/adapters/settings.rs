//! Optional groups of settings: absent as a whole, or complete.

use anyhow::bail;

/// Returns the values of `settings`, which are (name, value) pairs, or `None` if all are absent.
/// A blank value counts as absent.
pub fn read_setting_group<'a, const N: usize>(
    service_name: &str,
    settings: [(&str, &'a Option<String>); N],
) -> anyhow::Result<Option<[&'a str; N]>> {
    let settings =
        settings.map(|(name, value)| (name, value.as_deref().unwrap_or_default().trim()));
    let missing_names: Vec<&str> =
        settings.iter().filter(|(_, value)| value.is_empty()).map(|(name, _)| *name).collect();
    if missing_names.len() == N {
        tracing::warn!("{service_name} is disabled: {} are not set", missing_names.join(", "));
        return Ok(None);
    }
    if !missing_names.is_empty() {
        bail!("{service_name} is partly configured: set {}", missing_names.join(", "));
    }
    Ok(Some(settings.map(|(_, value)| value)))
}
