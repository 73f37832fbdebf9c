{# The entries of one `section` of a report. #}
{% macro name_cell(entry, name, description="") -%}
<td>
  <strong>{{ name }}</strong>
  {% if let Some(reason) = entry.skip_reason %}{{ ui::badge(self::describe_skip_reason(reason), "warning") }}{% endif %}
  <span class="secondary">{{ description }}</span>
</td>
{%- endmacro %}

{% macro end_date(offer) -%}
{% if let Some(valid_to) = offer.valid_to %}по {{ valid_to|date }}{% else %}бессрочно{% endif %}
{%- endmacro %}

<table>
  <thead>
    <tr>
      {% match kind %}
      {% when ImportKind::Feed %}
        <th>Новостройка</th><th class="numeric">Квартиры</th>
      {% when ImportKind::Lookups %}
        <th>Номер</th><th>Статус</th><th class="numeric">Строка</th>
      {% when ImportKind::Offers %}
        <th>Банк</th><th class="numeric">Ставка</th><th class="numeric">Сумма до</th><th class="numeric">Взнос от</th><th class="numeric">Срок до</th><th>Действует</th>
      {% endmatch %}
    </tr>
  </thead>
  <tbody>
    {% for entry in section.entries.iter().take(self::MAX_SHOWN_ENTRIES) %}
    <tr>
      {% match entry.subject %}
      {% when Subject::Property { name, flat_count, price_from, previous_price_from } %}
        {{ name_cell(entry, name) }}
        <td class="numeric" data-label="Квартиры">
          {% if let Some(price) = price_from %}
            от {{ price|rubles }}
            <span class="secondary">{{ flat_count|number }} в продаже{% if let Some(price) = previous_price_from %}, было от {{ price|rubles }}{% endif %}</span>
          {% else %}
            <span class="muted">Нет подходящих</span>
          {% endif %}
        </td>
      {% when Subject::Lookup { row_number, kind, number, state, previous_state } %}
        {{ name_cell(entry, number, kind.get_label()) }}
        <td data-label="Статус">
          {{ state.get_label(**kind) }}
          {% if let Some(state) = previous_state %}<span class="secondary">было: {{ state.get_label(**kind)|lower }}</span>{% endif %}
        </td>
        <td class="numeric" data-label="Строка">{{ row_number }}</td>
      {% when Subject::BankOffer { offer, previous_offer } %}
        {{ name_cell(entry, offer.bank_name, offer.program.get_label()) }}
        {% let previous = previous_offer.as_ref().unwrap_or(offer) %}
        <td class="numeric" data-label="Ставка">
          {{ offer.rate_pct|number }}%
          {% if previous.rate_pct != offer.rate_pct %}<span class="secondary">было {{ previous.rate_pct|number }}%</span>{% endif %}
        </td>
        <td class="numeric" data-label="Сумма до">
          {{ offer.max_loan_rub|rubles }}
          {% if previous.max_loan_rub != offer.max_loan_rub %}<span class="secondary">было {{ previous.max_loan_rub|rubles }}</span>{% endif %}
        </td>
        <td class="numeric" data-label="Взнос от">
          {{ offer.min_down_pct|number }}%
          {% if previous.min_down_pct != offer.min_down_pct %}<span class="secondary">было {{ previous.min_down_pct|number }}%</span>{% endif %}
        </td>
        <td class="numeric" data-label="Срок до">
          {{ offer.max_term_months }} мес.
          {% if previous.max_term_months != offer.max_term_months %}<span class="secondary">было {{ previous.max_term_months }} мес.</span>{% endif %}
        </td>
        <td class="nowrap" data-label="Действует">
          с {{ offer.valid_from|date }}<br>{{ end_date(offer) }}
          {% if previous.valid_to != offer.valid_to %}<span class="secondary">было {{ end_date(previous) }}</span>{% endif %}
        </td>
      {% when Subject::SchemeParams { year } %}
        {{ name_cell(entry, year, "Параметры НИС") }}
      {% endmatch %}
    </tr>
    {% endfor %}
  </tbody>
</table>
