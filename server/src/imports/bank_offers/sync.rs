//! Compares spreadsheet rows with the stored bank offers.

use std::collections::{BTreeSet, HashMap};

use chrono::{Days, NaiveDate};
use sqlx::PgConnection;

use super::OfferKey;
use super::rows::OfferRow;
use crate::error::Result;
use crate::imports::table::Table;
use crate::imports::{Mode, Outcome, Report, SkipReason, Subject};
use crate::offers::{
    BankOffer, OfferProgram, RecordOrigin, fetch_all_bank_offers, save_bank_offers,
};
use crate::validation::{Valid, Validate};

/// The start dates in the file by bank key and program.
type StartDates = HashMap<(String, OfferProgram), BTreeSet<NaiveDate>>;

pub async fn import_offers(
    connection: &mut PgConnection,
    table: Table<OfferRow>,
    mode: Mode,
) -> Result<Report> {
    let mut unmatched_offers: HashMap<OfferKey, Vec<BankOffer>> = HashMap::new();
    for offer in fetch_all_bank_offers(connection, None).await? {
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
        changed_offers.extend(report_offer(&mut report, offer, stored.as_ref())?);
        start_dates
            .entry((key.bank_key, key.program))
            .or_default()
            .insert(key.valid_from);
    }
    for (stored, next_start) in find_superseded_offers(unmatched_offers, &start_dates) {
        let offer = BankOffer {
            valid_to: next_start.pred_opt(),
            ..stored.clone()
        };
        changed_offers.extend(report_offer(&mut report, offer, Some(&stored))?);
    }

    if mode == Mode::Apply {
        save_bank_offers(connection, &changed_offers, RecordOrigin::Manual).await?;
    }
    report.ignored_columns = table.ignored_columns;
    Ok(report)
}

/// Adds `offer` to `report` and returns it if it has to be saved.
pub fn report_offer(
    report: &mut Report,
    offer: BankOffer,
    stored: Option<&BankOffer>,
) -> Result<Option<Valid<BankOffer>>> {
    let outcome = match stored {
        None => Outcome::Added,
        Some(stored) if *stored == offer => Outcome::Unchanged,
        Some(_) => Outcome::Changed,
    };
    let previous_offer = stored.filter(|stored| **stored != offer).cloned();
    report.add(
        outcome,
        Subject::BankOffer {
            offer: offer.clone(),
            previous_offer,
        },
    );
    Ok((outcome != Outcome::Unchanged).then_some(offer.validate()?))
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

/// Returns each offer that is still valid when the bank's next one in the file starts, with that
/// start date. Left valid, an outdated lower rate would stay the calculator's best offer.
fn find_superseded_offers(
    offers: HashMap<OfferKey, Vec<BankOffer>>,
    start_dates: &StartDates,
) -> Vec<(BankOffer, NaiveDate)> {
    let mut superseded = Vec::new();
    for (key, tiers) in offers {
        let dates = start_dates.get(&(key.bank_key, key.program));
        let later_dates = key.valid_from + Days::new(1)..;
        let Some(&next_start) = dates.and_then(|dates| dates.range(later_dates).next()) else {
            continue;
        };
        for offer in tiers {
            if offer.valid_to.is_none_or(|end| end >= next_start) {
                superseded.push((offer, next_start));
            }
        }
    }
    superseded.sort_by(|(a, _), (b, _)| (&a.bank_name, &a.id).cmp(&(&b.bank_name, &b.id)));
    superseded
}
