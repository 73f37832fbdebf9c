//! Compares spreadsheet rows with the stored bank offers.

use std::collections::{BTreeSet, HashMap};

use chrono::{Days, NaiveDate};
use sqlx::PgConnection;

use super::rows::OfferRow;
use super::{OfferKey, fetch_offers, save_offers};
use crate::imports::table::Table;
use crate::imports::{Mode, Outcome, Report, SkipReason, Subject};
use crate::offers::{BankOffer, OfferProgram, RecordOrigin};

/// The start dates in the file by bank key and program.
type StartDates = HashMap<(String, OfferProgram), BTreeSet<NaiveDate>>;

pub async fn import_offers(
    connection: &mut PgConnection,
    table: Table<OfferRow>,
    mode: Mode,
) -> sqlx::Result<Report> {
    let mut unmatched_offers: HashMap<OfferKey, Vec<BankOffer>> = HashMap::new();
    for offer in fetch_offers(connection, None).await? {
        unmatched_offers
            .entry(OfferKey::from(&offer))
            .or_default()
            .push(offer);
    }

    let mut report = Report::default();
    let mut changed_offers = Vec::new();
    let mut start_dates = StartDates::new();
    for OfferRow {
        key,
        mut offer,
        is_repeated,
        ..
    } in table.records
    {
        if is_repeated {
            report.add_skipped(SkipReason::RepeatedRow, Subject::from(offer));
            continue;
        }
        let stored = unmatched_offers
            .get_mut(&key)
            .and_then(|tiers| remove_closest_tier(tiers, &offer));
        if let Some(stored) = &stored {
            offer.id.clone_from(&stored.id);
        }
        changed_offers.extend(report_offer(&mut report, offer, stored.as_ref()));
        start_dates
            .entry((key.bank_key, key.program))
            .or_default()
            .insert(key.valid_from);
    }
    for offer in end_superseded_offers(unmatched_offers, &start_dates) {
        report.add(Outcome::Changed, Subject::from(offer.clone()));
        changed_offers.push(offer);
    }

    if mode == Mode::Apply {
        save_offers(connection, &changed_offers, RecordOrigin::Manual).await?;
    }
    report.ignored_columns = table.ignored_columns;
    Ok(report)
}

/// Adds `offer` to `report` and returns it if it has to be saved.
pub fn report_offer(
    report: &mut Report,
    offer: BankOffer,
    stored: Option<&BankOffer>,
) -> Option<BankOffer> {
    let outcome = match stored {
        None => Outcome::Added,
        Some(stored) if *stored == offer => Outcome::Unchanged,
        Some(_) => Outcome::Changed,
    };
    let previous_rate_pct = stored
        .map(|stored| stored.rate_pct)
        .filter(|rate| *rate != offer.rate_pct);
    report.add(
        outcome,
        Subject::BankOffer {
            offer: offer.clone(),
            previous_rate_pct,
        },
    );
    (outcome != Outcome::Unchanged).then_some(offer)
}

fn remove_closest_tier(tiers: &mut Vec<BankOffer>, offer: &BankOffer) -> Option<BankOffer> {
    match tiers
        .iter()
        .position(|tier| tier.min_down_pct == offer.min_down_pct)
    {
        Some(index) => Some(tiers.swap_remove(index)),
        None => tiers.pop(),
    }
}

/// Ends each offer on the day before the bank's next one in the file. Left valid, an outdated lower
/// rate would stay the calculator's best offer.
fn end_superseded_offers(
    offers: HashMap<OfferKey, Vec<BankOffer>>,
    start_dates: &StartDates,
) -> Vec<BankOffer> {
    let mut ended_offers = Vec::new();
    for (key, tiers) in offers {
        let dates = start_dates.get(&(key.bank_key, key.program));
        let Some(next_start) =
            dates.and_then(|dates| dates.range(key.valid_from + Days::new(1)..).next())
        else {
            continue;
        };
        let overlapping = tiers
            .into_iter()
            .filter(|offer| offer.valid_to.is_none_or(|end| end >= *next_start));
        ended_offers.extend(overlapping.map(|offer| BankOffer {
            valid_to: next_start.pred_opt(),
            ..offer
        }));
    }
    ended_offers.sort_by(|a, b| (&a.bank_name, &a.id).cmp(&(&b.bank_name, &b.id)));
    ended_offers
}
