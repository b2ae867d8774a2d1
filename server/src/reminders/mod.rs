//! Follow-up and collection reminders: their scheduler, and their delivery by push or email.

mod delivery;
mod queries;
mod routes;
mod scheduler;

use graphile_worker::{Cron, WorkerOptions};
pub use routes::configure;
pub use scheduler::fire_due_reminders;

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options
        .define_job::<delivery::DeliverReminder>()
        .define_job::<scheduler::FireDueReminders>()
        .with_cron(Cron::every_minute::<scheduler::FireDueReminders>().max_attempts(1))
}
