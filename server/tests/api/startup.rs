use std::process::Command;

#[test]
fn startup_error_names_a_missing_setting() {
    let mut command = Command::new(env!("CARGO_BIN_EXE_eavemark-server"));

    let output = command.arg("serve").env_clear().output().unwrap();

    assert!(String::from_utf8_lossy(&output.stderr).contains("<SMTP_URL>"));
}
