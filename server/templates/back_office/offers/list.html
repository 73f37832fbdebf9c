{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Предложения банков{% endblock %}
{% block subtitle %}Калькулятор учитывает предложения, которые действуют сегодня.{% endblock %}
{% block actions %}{{ ui::add_link("/back-office/offers/new", "Добавить предложение") }}{% endblock %}

{% block content %}
<div class="chips">
  {{ ui::filter_chip("status", "", "Действующие и будущие") }}
  {{ ui::filter_chip("status", "expired", "Истёкшие") }}
</div>
{% if !page.rows.is_empty() %}
  <div class="card table-card">
    <table>
      <thead>
        <tr>
          <th>Банк</th>
          <th class="numeric">Ставка</th>
          <th class="numeric">Кредит до</th>
          <th class="numeric">Взнос от</th>
          <th class="numeric">Срок до</th>
          <th>Период</th>
          <th>Статус</th>
        </tr>
      </thead>
      <tbody>
        {% for offer in page.rows %}
          <tr>
            <td>
              <a class="row-link" href="/back-office/offers/{{ offer.id }}/edit">{{ offer.bank_name }}</a>
              <span class="secondary">{{ offer.program.get_label() }}{% if offer.origin == RecordOrigin::DailyJob %} · обновляется ежедневно{% endif %}</span>
            </td>
            <td class="numeric" data-label="Ставка"><strong>{{ offer.rate_pct|number }}%</strong></td>
            <td class="numeric" data-label="Кредит до">{{ offer.max_loan_rub|rubles }}</td>
            <td class="numeric" data-label="Взнос от">{{ offer.min_down_pct|number }}%</td>
            <td class="numeric" data-label="Срок до">{{ offer.max_term_months }}&nbsp;мес.</td>
            <td class="nowrap" data-label="Период">
              с {{ offer.valid_from|date }}
              <span class="secondary">{% if let Some(valid_to) = offer.valid_to %}по {{ valid_to|date }}{% else %}бессрочно{% endif %}</span>
            </td>
            <td data-label="Статус">
              {% if layout.url.has_parameter_value("status", "expired") %}{{ ui::badge("Истекло") }}
              {% else if offer.valid_from > today %}{{ ui::badge("Запланировано", "info") }}
              {% else %}{{ ui::badge("Действует", "success") }}{% endif %}
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% else if layout.url.has_parameter_value("status", "expired") %}
  {{ ui::empty_state("time", "Истёкших предложений нет", "Предложение попадает сюда на следующий день после даты окончания.") }}
{% else %}
  {{ ui::empty_state("card", "Действующих предложений нет", "Без них калькулятор в приложении не работает. Добавьте предложение или загрузите таблицу в разделе «Импорт».") }}
{% endif %}
{{ ui::pager(page) }}
{% endblock %}
