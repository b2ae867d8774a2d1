mod deletion;
mod logo;
mod settings;
