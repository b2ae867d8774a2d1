pub fn register_jobs(options: graphile_worker::WorkerOptions) -> graphile_worker::WorkerOptions {
    options
}
