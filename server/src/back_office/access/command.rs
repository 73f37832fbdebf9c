//! The `specialist` subcommands.

use std::io::{self, IsTerminal};

use anyhow::Context;
use clap::{Args, Subcommand};

use super::accounts;
use crate::database::connect_pool;
use crate::settings::DatabaseSettings;

#[derive(Subcommand)]
pub enum SpecialistCommand {
    /// Create an account. The password is read from standard input.
    Create {
        #[command(flatten)]
        account: AccountArguments,
        /// Name that other specialists see.
        #[arg(long)]
        name: String,
    },
    /// Set the password from standard input, end all sessions and enable the account.
    ResetPassword(AccountArguments),
    /// Refuse further sign-ins and end all sessions.
    Disable(AccountArguments),
}

#[derive(Args)]
pub struct AccountArguments {
    /// Case-insensitive login.
    login: String,
    #[command(flatten)]
    database: DatabaseSettings,
}

impl SpecialistCommand {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Create { account, name } => {
                let pool = connect_pool(&account.database).await?;
                accounts::create_account(&pool, &account.login, &name, &read_password()?).await?;
                println!("created specialist {}", account.login);
            }
            Self::ResetPassword(account) => {
                let pool = connect_pool(&account.database).await?;
                accounts::reset_password(&pool, &account.login, &read_password()?).await?;
                println!("reset the password of specialist {}", account.login);
            }
            Self::Disable(account) => {
                let pool = connect_pool(&account.database).await?;
                accounts::disable_account(&pool, &account.login).await?;
                println!("disabled specialist {}", account.login);
            }
        }
        Ok(())
    }
}

/// Prompts without echo at a terminal; otherwise reads the first line of standard input.
fn read_password() -> anyhow::Result<String> {
    if io::stdin().is_terminal() {
        return Ok(rpassword::prompt_password("Password: ")?);
    }
    Ok(io::stdin()
        .lines()
        .next()
        .context("standard input is empty; expected the password")??)
}
