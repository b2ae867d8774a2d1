fn main() {
    // Macros embed these directories, and Cargo does not detect a file that is added to them.
    println!("cargo::rerun-if-changed=migrations");
    println!("cargo::rerun-if-changed=locales");
}
