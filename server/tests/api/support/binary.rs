use tokio::process::Command;

use super::TestServer;

#[derive(Debug)]
pub struct CommandOutput {
    pub is_success: bool,
    pub stdout: String,
    pub stderr: String,
}

/// Prepares a run of the server binary without any of its settings.
pub fn create_command(arguments: &[&str]) -> Command {
    let postgres_variables = std::env::vars().filter(|(name, _)| name.starts_with("PG"));
    let mut command = Command::new(env!("CARGO_BIN_EXE_military-mortgage-server"));
    command
        .args(arguments)
        .env_clear()
        .envs(postgres_variables)
        .kill_on_drop(true);
    command
}

impl CommandOutput {
    pub async fn capture(command: &mut Command) -> Self {
        let output = command.output().await.unwrap();
        Self {
            is_success: output.status.success(),
            stdout: String::from_utf8(output.stdout).unwrap(),
            stderr: String::from_utf8(output.stderr).unwrap(),
        }
    }
}

impl TestServer {
    /// Prepares a run of the binary in `self.directory`, on this server's database and file store.
    pub fn create_command(&self, arguments: &[&str]) -> Command {
        let file_store_url = self
            .state
            .settings
            .file_store
            .file_store_url
            .as_ref()
            .unwrap();
        let mut command = create_command(arguments);
        command
            .current_dir(self.directory.path())
            .env("DATABASE_URL", &self.database.url)
            .env("FILE_STORE_URL", file_store_url.as_str());
        command
    }

    pub async fn run_binary(&self, arguments: &[&str]) -> CommandOutput {
        CommandOutput::capture(&mut self.create_command(arguments)).await
    }
}
