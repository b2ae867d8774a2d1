//! Bounds the work of the PDF library. A few bytes can make it run almost endlessly: a huge range
//! in a font's width table, or a form that draws itself twice.

use std::sync::mpsc::{self, RecvTimeoutError, Sender};
use std::thread;
use std::time::Duration;

use estimate::FailureReason;
use rustix::time::{ClockId, clock_gettime};

const POLL_INTERVAL: Duration = Duration::from_millis(50);

pub struct Watchdog(Sender<()>);

impl Watchdog {
    pub fn reset_timeout(&self) {
        // There is no receiver once the timeout has passed.
        self.0.send(()).ok();
    }
}

/// Runs `task` on a thread of its own. Fails with `Corrupt` if it panics, and with `LimitExceeded`
/// if the process uses `cpu_timeout` between two resets. The thread then runs on until the process
/// exits. CPU time, unlike wall time, does not grow on a busy machine.
pub fn run_with_watchdog<Output: Send + 'static>(
    cpu_timeout: Duration,
    task: impl FnOnce(&Watchdog) -> Output + Send + 'static,
) -> Result<Output, FailureReason> {
    let (sender, resets) = mpsc::channel();
    let worker = thread::spawn(move || task(&Watchdog(sender)));
    let mut deadline = get_cpu_time() + cpu_timeout;
    while get_cpu_time() < deadline {
        match resets.recv_timeout(POLL_INTERVAL) {
            Ok(()) => deadline = get_cpu_time() + cpu_timeout,
            Err(RecvTimeoutError::Timeout) => {}
            Err(RecvTimeoutError::Disconnected) => {
                return worker.join().map_err(|_| FailureReason::Corrupt);
            }
        }
    }
    Err(FailureReason::LimitExceeded)
}

fn get_cpu_time() -> Duration {
    let time = clock_gettime(ClockId::ProcessCPUTime);
    Duration::try_from(time).expect("CPU time is not negative")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn panic_is_reported_as_corrupt() {
        let result = run_with_watchdog(Duration::from_secs(60), |_| panic!("malformed input"));

        assert_eq!(result, Err::<(), _>(FailureReason::Corrupt));
    }
}
