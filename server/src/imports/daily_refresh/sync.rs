//! Makes the rows that the daily refresh owns equal to the source.

use std::collections::{HashMap, HashSet};

use sqlx::PgConnection;

use super::source::Source;
use crate::error::Result;
use crate::imports::bank_offers::{OfferKey, report_offer};
use crate::imports::{Outcome, Report, SkipReason, Subject};
use crate::offers::RecordOrigin::{DailyJob, Manual};
use crate::offers::{BankOffer, fetch_all_bank_offers, save_bank_offers, save_scheme_params};
use crate::records::SaveOutcome;
use crate::validation::Valid;

/// A year that the source omits is kept, because the calculator cannot work without one.
pub async fn save_source(connection: &mut PgConnection, source: Source) -> Result<Report> {
    let mut report = replace_offers(connection, source.bank_offers).await?;
    for params in &source.scheme_params {
        let outcome = match save_scheme_params(&mut *connection, params, DailyJob).await? {
            SaveOutcome::Added => Outcome::Added,
            SaveOutcome::Changed => Outcome::Changed,
            SaveOutcome::Unchanged => Outcome::Unchanged,
        };
        report.add(outcome, Subject::SchemeParams { year: params.year });
    }
    Ok(report)
}

/// Skips an offer that a specialist has entered or taken over, so that it does not appear twice.
async fn replace_offers(
    connection: &mut PgConnection,
    offers: Vec<Valid<BankOffer>>,
) -> Result<Report> {
    let (manual_keys, manual_ids): (HashSet<OfferKey>, HashSet<String>) =
        fetch_all_bank_offers(connection, Some(Manual))
            .await?
            .into_iter()
            .map(|offer| (OfferKey::from(&offer), offer.id))
            .unzip();
    let mut own_offers: HashMap<String, BankOffer> =
        fetch_all_bank_offers(connection, Some(DailyJob))
            .await?
            .into_iter()
            .map(|offer| (offer.id.clone(), offer))
            .collect();

    let mut report = Report::default();
    let mut changed_offers = Vec::new();
    for offer in offers.into_iter().map(Valid::into_inner) {
        if manual_ids.contains(&offer.id) || manual_keys.contains(&OfferKey::from(&offer)) {
            report.add_skipped(SkipReason::OwnedBySpecialist, offer.into());
        } else {
            let stored = own_offers.remove(&offer.id);
            changed_offers.extend(report_offer(&mut report, offer, stored.as_ref())?);
        }
    }
    save_bank_offers(connection, &changed_offers, DailyJob).await?;

    let withdrawn_ids: Vec<String> = own_offers.keys().cloned().collect();
    sqlx::query!(
        "DELETE FROM bank_offers WHERE id = ANY($1) AND origin = 'daily_job'",
        &withdrawn_ids
    )
    .execute(connection)
    .await?;
    for offer in own_offers.into_values() {
        report.add(Outcome::Withdrawn, offer.into());
    }
    Ok(report)
}
