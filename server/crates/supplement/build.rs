fn main() {
    // A macro embeds this directory, and Cargo does not detect a file that is added to it.
    println!("cargo::rerun-if-changed=locales");
}
