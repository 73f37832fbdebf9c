<section class="card stack">
  <h2>История</h2>
  <ol class="timeline">
    <li class="{% if transitions.is_empty() && request.erased_at.is_none() %}current{% else %}done{% endif %}">
      <span>{{ labels::get_state_label(&HelpRequestState::Sent) }}<small>Заявитель</small></span>
      <time>{{ request.created_at|date_time }}</time>
    </li>
    {% for transition in transitions %}
      {% let is_current = loop.last && !transition.state.is_ended() && request.erased_at.is_none() %}
      <li class="{% if !is_current %}done{% else if transition.state == HelpRequestState::DocumentsNeeded %}attention{% else %}current{% endif %}">
        <span>{{ labels::get_state_label(transition.state) }}<small>{{ transition.specialist_name.as_deref().unwrap_or("Заявитель") }}</small></span>
        <time>{{ transition.at|date_time }}</time>
      </li>
    {% endfor %}
    {% if let Some(erased_at) = request.erased_at %}
      <li class="done">
        <span>Данные удалены<small>{{ request.erased_by_name.as_deref().unwrap_or_default() }}</small></span>
        <time>{{ erased_at|date_time }}</time>
      </li>
    {% endif %}
  </ol>
</section>
