{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/editor.html" as editor %}

{% block title %}{% if let Some(offer) = stored %}{{ offer.bank_name }}{% else %}Новое предложение{% endif %}{% endblock %}
{% block back %}{{ ui::back_link("/back-office/offers", "Предложения банков") }}{% endblock %}

{% block content %}
{% call editor::record_form(form, class="narrow") %}
  {% if let Some(offer) = stored %}{{ editor::origin_notice(offer.origin) }}{% endif %}
  <section class="card stack">
    <h2>Условия</h2>
    <div class="field-grid">
      {{ fields::text(form, "bankName", "Банк") }}
      {{ fields::choice(form, "program", "Программа", self.list_programs(), hint="Семейная учитывается, только если участник отметил своё право на неё") }}
    </div>
    <div class="field-grid">
      {{ fields::text(form, "ratePct", "Годовая ставка", unit="%", inputmode="decimal") }}
      {{ fields::text(form, "minDownPct", "Первоначальный взнос от", unit="%", inputmode="decimal") }}
    </div>
    <div class="field-grid">
      {{ fields::text(form, "maxLoanRub", "Сумма кредита до", unit="₽", inputmode="decimal") }}
      {{ fields::text(form, "maxTermMonths", "Срок кредита до", unit="мес.", inputmode="numeric", hint="25 лет — это 300 месяцев") }}
    </div>
  </section>
  <section class="card stack">
    <h2>Период действия</h2>
    <div class="field-grid">
      {{ fields::text(form, "validFrom", "Первый день", placeholder="ДД.ММ.ГГГГ") }}
      {{ fields::text(form, "validTo", "Последний день", placeholder="ДД.ММ.ГГГГ", hint="Оставьте пустым, если срок не ограничен") }}
    </div>
  </section>
  {{ editor::action_bar(stored.is_some()) }}
{% endcall %}
{% if let Some(offer) = stored %}
  {{ ui::confirm_dialog("delete", "/back-office/offers/{}/delete"|format(offer.id), "Удалить предложение?", "Оно пропадёт из калькулятора. Сохранённые расчёты участников останутся.", "Удалить") }}
{% endif %}
{% endblock %}
